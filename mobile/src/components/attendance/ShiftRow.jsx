import { useTranslation } from 'react-i18next';
import { formatWeekday } from '../../attendance/weekdayNames';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** `hours` has the fields of `shiftSchema`. `peopleText` says who works them. */
export function ShiftRow({ name, hours, peopleText, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { workStart, workEnd, breakStart, breakEnd, weekdays } = hours;
  const times = [`${workStart} – ${workEnd}`, breakStart && t('shifts.breakTimes', { breakStart, breakEnd })];
  return (
    <ListRow
      leading={<IconTile icon={workEnd < workStart ? 'weather-night' : 'clock-outline'} />}
      title={name}
      subtitle={times.filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      <AppText tone="neutral">
        {weekdays.map((weekday) => formatWeekday(weekday, formatDate)).join(' ')}
      </AppText>
      <AppText numberOfLines={2}>{peopleText}</AppText>
    </ListRow>
  );
}
