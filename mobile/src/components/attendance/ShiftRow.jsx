import { formatWeekdays } from '@daybench/rules/formatting';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** `hours` has the fields of `shiftSchema`. `peopleText` says who works them. */
export function ShiftRow({ name, hours, peopleText, onPress }) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { workStart, workEnd, breakStart, breakEnd, weekdays } = hours;
  return (
    <ListRow
      leading={<IconTile icon={workEnd < workStart ? 'weather-night' : 'clock-outline'} />}
      title={name}
      subtitle={formatWeekdays(weekdays, locale, t)}
      onPress={onPress}
    >
      <AppText tone="neutral">{`${workStart} – ${workEnd}`}</AppText>
      {Boolean(breakStart) && (
        <AppText tone="neutral">{t('shifts.breakTimes', { breakStart, breakEnd })}</AppText>
      )}
      <AppText numberOfLines={2}>{peopleText}</AppText>
    </ListRow>
  );
}
