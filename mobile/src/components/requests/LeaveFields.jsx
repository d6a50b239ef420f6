import { parseHalfDay, toHalfDay } from '@daybench/rules/requests/leaveHalfDays';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { HalfDayField } from './HalfDayField';
import { LeaveDuration } from './LeaveDuration';
import { LeaveTypeField } from './LeaveTypeField';

export function LeaveFields({ form, schedule }) {
  const { t } = useTranslation();
  const [subtype, start, end] = useWatch({ control: form.control, name: ['subtype', 'start', 'end'] });

  /** Leave within one date moves as a whole. Longer leave keeps its end, unless the new start passes it. */
  function moveEnd(newStart) {
    const [startDate, endDate, newDate] = [start, end, newStart].map((halfDay) => parseHalfDay(halfDay).date);
    if (newStart > end || (startDate === endDate && newDate !== startDate))
      form.setValue('end', toHalfDay(newDate, 2));
    form.clearErrors('end');
  }

  return (
    <Panel>
      <FormField form={form} name="subtype" component={LeaveTypeField} />
      <FormField
        form={form}
        name="start"
        component={HalfDayField}
        label={t('requests.start')}
        onChange={moveEnd}
      />
      <FormField form={form} name="end" component={HalfDayField} label={t('requests.end')} />
      <LeaveDuration schedule={schedule} subtype={subtype} start={start} end={end} />
    </Panel>
  );
}
