import { addDaysToDate, getZonedDate } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../i18n/useFormatter';
import { useNow } from '../session/serverClock';

/** Names the day of `instant` relative to today. With `isCompact`, today is given as the time instead. */
export function useDayLabel(instant, { isCompact = false } = {}) {
  const { t } = useTranslation();
  const { formatInstant, viewerTimeZone } = useFormatter();
  const today = getZonedDate(useNow(), viewerTimeZone);
  const date = getZonedDate(instant, viewerTimeZone);
  if (date === today) return isCompact ? formatInstant(instant, 'time') : t('common.today');
  if (date === addDaysToDate(today, -1)) return t('chats.yesterday');
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatInstant(instant, 'dateWithYear');
  return formatInstant(instant, isCompact ? 'shortDate' : 'longDate');
}
