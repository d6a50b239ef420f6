import { addDaysToDate, getZonedDate } from '@daybench/rules/time';
import { useFormatter } from '../i18n/useFormatter';
import { useNow } from '../session/serverClock';

/** The viewer's current date, and formatting that names the days around it. */
export function useDayFormatter() {
  const { t, viewerTimeZone, formatDate, formatInstant } = useFormatter();
  const now = useNow();
  const today = getZonedDate(now, viewerTimeZone);

  function formatDay(date) {
    if (date === today) return t('common.today');
    if (date === addDaysToDate(today, 1)) return t('schedule.tomorrow');
    if (date === addDaysToDate(today, -1)) return t('schedule.yesterday');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'date' : 'dateWithYear');
  }

  function formatDayAndTime(instant) {
    return t('schedule.dayAndTime', {
      day: formatDay(getZonedDate(instant, viewerTimeZone)),
      time: formatInstant(instant, 'time'),
    });
  }

  return { now, today, formatDay, formatDayAndTime };
}
