import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { SwitchField } from '../ui/SwitchField';
import { TimeField } from '../ui/TimeField';
import { WeekdaysField } from './WeekdaysField';

const SUGGESTED_BREAK = { breakStart: '12:30', breakEnd: '13:30' };

/** The fields of `shiftSchema`. */
export function ShiftFields({ form }) {
  const { t } = useTranslation();
  const { workStart, workEnd, breakStart } = useWatch({ control: form.control });

  function toggleBreak(hasBreak) {
    for (const [name, time] of Object.entries(SUGGESTED_BREAK))
      form.setValue(name, hasBreak ? time : null, { shouldDirty: true });
  }

  return (
    <>
      <Row minItemWidth={130}>
        <FormField form={form} name="workStart" component={TimeField} label={t('hours.start')} />
        <FormField form={form} name="workEnd" component={TimeField} label={t('hours.end')} />
      </Row>
      {workEnd < workStart && <Notice icon="weather-night" message={t('hours.overnight')} />}
      <FormField form={form} name="weekdays" component={WeekdaysField} label={t('hours.weekdays')} />
      <SwitchField
        label={t('hours.hasBreak')}
        hint={t('hours.breakHint')}
        value={Boolean(breakStart)}
        onChange={toggleBreak}
      />
      {Boolean(breakStart) && (
        <Row minItemWidth={130}>
          <FormField form={form} name="breakStart" component={TimeField} label={t('hours.breakStart')} />
          <FormField form={form} name="breakEnd" component={TimeField} label={t('hours.breakEnd')} />
        </Row>
      )}
    </>
  );
}
