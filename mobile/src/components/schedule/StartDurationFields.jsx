import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../ui/DateTimeField';
import { FormField } from '../ui/FormField';
import { SelectField } from '../ui/SelectField';

/** The instant `start` and the `durationMin` of `form`. A saved duration is offered even if `durationsMin` lacks it. */
export function StartDurationFields({ form, durationsMin }) {
  const { t } = useTranslation();
  const [offeredDurations] = useState(() => [...new Set([...durationsMin, form.getValues('durationMin')])]);
  const describeDuration = (count) =>
    count % 60 === 0 ? t('meetings.hourCount', { count: count / 60 }) : t('meetings.minuteCount', { count });
  return (
    <>
      <FormField
        form={form}
        name="start"
        component={DateTimeField}
        label={t('meetings.date')}
        timeLabel={t('meetings.startTime')}
      />
      <FormField
        form={form}
        name="durationMin"
        component={SelectField}
        label={t('meetings.duration')}
        options={offeredDurations.map((value) => ({ value, label: describeDuration(value) }))}
      />
    </>
  );
}
