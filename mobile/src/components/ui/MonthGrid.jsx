import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { listMonthWeeks } from '../../i18n/monthLayout';
import { useFormatter } from '../../i18n/useFormatter';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * The days of `month` ('YYYY-MM'). `describeDay(date)` may return `{ tone, marker, label, isSelected }`: the
 * cell's tint, a node under its number, the words that screen readers get for both, and whether it is selected
 * besides `selectedDate`. `isCompact` leaves no room for markers.
 */
export function MonthGrid({ month, today, selectedDate, describeDay, isCompact, onSelect }) {
  const { colors, tones } = useTheme();
  const { locale, formatDate } = useFormatter();
  const weeks = listMonthWeeks(month, locale);
  const dayStyle = [styles.day, isCompact && styles.compactDay];

  function renderDay(date) {
    if (!date.startsWith(month)) return <View key={date} style={dayStyle} />;
    const { tone, marker, label, isSelected = date === selectedDate } = describeDay(date) ?? {};
    return (
      <Touchable
        key={date}
        aria-label={[formatDate(date, 'longDate'), label].filter(Boolean).join(', ')}
        aria-pressed={isSelected}
        onPress={() => onSelect(date)}
        style={[
          dayStyle,
          tone && { backgroundColor: tones[tone].tint },
          isSelected && { borderColor: colors.primary },
        ]}
      >
        <View style={[styles.number, date === today && { backgroundColor: colors.primary }]}>
          <AppText maxFontSizeMultiplier={1.3} style={date === today && { color: colors.onPrimary }}>
            {Number(date.slice(8))}
          </AppText>
        </View>
        {marker}
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="bodySmall"
            tone="neutral"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 2, marginHorizontal: -12 },
  week: { flexDirection: 'row', gap: 2 },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: SPACING.xs },
  day: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    paddingTop: 3,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  compactDay: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingTop: 0 },
  number: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
