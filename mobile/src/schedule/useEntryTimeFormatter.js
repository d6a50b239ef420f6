import { getZonedDate, toEpochMs } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../i18n/useFormatter';

/** Returns `formatEntryTime(entry, date)`, which describes the part of `date` that a schedule entry takes. */
export function useEntryTimeFormatter() {
  const { t } = useTranslation();
  const { viewerTimeZone, formatInstant } = useFormatter();

  return function formatEntryTime(entry, date) {
    if (entry.half) return t(`schedule.halves.${entry.half}`);
    if (entry.isAllDay) return t('schedule.allDay');
    const [start, end] = [entry.start, entry.end].map((instant) => formatInstant(instant, 'time'));
    if (entry.kind === 'task') return t('schedule.dueAt', { time: start });

    const startsEarlier = getZonedDate(entry.start, viewerTimeZone) < date;
    const endsLater = getZonedDate(toEpochMs(entry.end) - 1, viewerTimeZone) > date;
    if (startsEarlier) return endsLater ? t('schedule.allDay') : t('schedule.until', { time: end });
    return endsLater ? t('schedule.from', { time: start }) : `${start}–${end}`;
  };
}
