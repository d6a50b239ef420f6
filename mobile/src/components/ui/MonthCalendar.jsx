import { MonthGrid } from './MonthGrid';
import { MonthSwitcher } from './MonthSwitcher';

/** The month of `selectedDate`. Moving to another month selects today if that is in it, or else its first day. */
export function MonthCalendar({ today, selectedDate, describeDay, onSelect }) {
  const month = selectedDate.slice(0, 7);
  return (
    <>
      <MonthSwitcher
        month={month}
        onChange={(nextMonth) => onSelect(today.startsWith(nextMonth) ? today : `${nextMonth}-01`)}
      />
      <MonthGrid
        month={month}
        today={today}
        selectedDate={selectedDate}
        describeDay={describeDay}
        onSelect={onSelect}
      />
    </>
  );
}
