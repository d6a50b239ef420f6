import { getWorkDay, isWorkingDay } from '@daybench/rules/attendance/workSchedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getNow } from '../../session/serverClock';
import { FieldFrame } from '../ui/FieldFrame';
import { MonthGrid } from '../ui/MonthGrid';
import { LeaveMonthTabs } from './LeaveMonthTabs';

/** Picks whole days: one press chooses a date, and a second press on a later date extends the leave to it. */
export function LeaveCalendar({ schedule, startDate, endDate, onChange }) {
  const { t } = useTranslation();
  const today = getWorkDay(schedule, getNow());
  const [pressedDate, setPressedDate] = useState(null);
  // A browsed month holds only until the start changes.
  const [browsed, setBrowsed] = useState(null);
  const month = browsed?.startDate === startDate ? browsed.month : startDate.slice(0, 7);

  function selectDate(date) {
    const isExtending = pressedDate === startDate && date > startDate;
    setPressedDate(isExtending ? null : date);
    onChange(isExtending ? startDate : date, date);
  }

  function describeDay(date) {
    if (!isWorkingDay(schedule, date)) return { tone: 'neutral', label: t('punch.dayStatus.restDay') };
    return date >= startDate && date <= endDate ? { tone: 'primary', isSelected: true } : null;
  }

  return (
    <FieldFrame hint={t('requests.calendarHint')}>
      <LeaveMonthTabs
        month={month}
        today={today}
        onChange={(newMonth) => setBrowsed({ startDate, month: newMonth })}
      />
      <MonthGrid
        isCompact
        month={month}
        today={today}
        selectedDate={startDate}
        describeDay={describeDay}
        onSelect={selectDate}
      />
    </FieldFrame>
  );
}
