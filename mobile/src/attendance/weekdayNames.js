import { addDaysToDate } from '@daybench/rules/time';

const REFERENCE_SUNDAY = '2000-01-02';

/** `weekday` is 1 for Monday, and `formatDate` comes from `useFormatter`. */
export function formatWeekday(weekday, formatDate) {
  return formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), 'weekday');
}
