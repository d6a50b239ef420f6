import { parseHalfDay, toHalfDay } from '@daybench/rules/requests/leaveHalfDays';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { HalfDayField } from './HalfDayField';
import { LeaveCalendar } from './LeaveCalendar';
import { LeaveDuration } from './LeaveDuration';
import { LeaveTypeField } from './LeaveTypeField';

export function LeaveFields({ form, schedule }) {
  const { t } = useTranslation();
  const [subtype, start, end] = useWatch({ control: form.control, name: ['subtype', 'start', 'end'] });
  const [startDate, endDate] = [start, end].map((halfDay) => parseHalfDay(halfDay).date);

  /** Leave within one date moves as a whole. Longer leave keeps its end, unless the new start passes it. */
  function moveEnd(newStart) {
    const newDate = parseHalfDay(newStart).date;
    if (newStart > end || (startDate === endDate && newDate !== startDate))
      form.setValue('end', toHalfDay(newDate, 2));
    form.clearErrors('end');
  }

  function selectWholeDays(firstDate, lastDate) {
    form.setValue('start', toHalfDay(firstDate, 1), { shouldDirty: true });
    form.setValue('end', toHalfDay(lastDate, 2), { shouldDirty: true });
    form.clearErrors(['start', 'end']);
    form.clearError();
  }

  return (
    <Panel>
      <FormField form={form} name="subtype" component={LeaveTypeField} />
      <LeaveCalendar schedule={schedule} startDate={startDate} endDate={endDate} onChange={selectWholeDays} />
      <Row minItemWidth={260}>
        <FormField
          form={form}
          name="start"
          component={HalfDayField}
          label={t('requests.start')}
          onChange={moveEnd}
        />
        <FormField form={form} name="end" component={HalfDayField} label={t('requests.end')} />
      </Row>
      <LeaveDuration schedule={schedule} subtype={subtype} start={start} end={end} />
    </Panel>
  );
}
