import { getDatesOfInstants } from './eventFormValues';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;

export function formatReminder({ reminderMin, isAllDay }, t) {
  if (reminderMin === null) return t('events.reminders.none');
  if (reminderMin === 0) return isAllDay ? t('events.reminders.sameMorning') : t('events.reminders.atStart');
  if (reminderMin % DAY_MIN === 0) return t('events.reminders.days', { count: reminderMin / DAY_MIN });
  if (reminderMin % HOUR_MIN === 0) return t('events.reminders.hours', { count: reminderMin / HOUR_MIN });
  return t('events.reminders.minutes', { count: reminderMin });
}

/** Returns the two lines that say when `occurrence` takes place. `formatter` comes from useFormatter. */
export function formatOccurrenceTime(occurrence, { viewerTimeZone, formatDate, formatInstant }, t) {
  const { isAllDay, start, end } = occurrence;
  const { startDate, endDate } = isAllDay ? occurrence : getDatesOfInstants(occurrence, viewerTimeZone);
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return {
    dateText: dates.map((date) => formatDate(date, 'fullDate')).join(' – '),
    timeText: isAllDay
      ? t('schedule.allDay')
      : `${formatInstant(start, 'time')}–${formatInstant(end, 'time')}`,
  };
}
