import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../ui/DateTimeField';
import { FormField } from '../ui/FormField';

/** The instants `start` and `end` of `form`. `timeZone` defaults to the viewer's. */
export function StartEndFields({ form, timeZone, onStartChange }) {
  const { t } = useTranslation();
  const getFieldProps = (name) => ({
    form,
    name,
    timeZone,
    component: DateTimeField,
    label: t(`events.fields.${name}Date`),
    timeLabel: t(`events.fields.${name}Time`),
  });
  return (
    <>
      <FormField {...getFieldProps('start')} onChange={onStartChange} />
      <FormField {...getFieldProps('end')} />
    </>
  );
}
