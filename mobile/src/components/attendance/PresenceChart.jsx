import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { useIsWide } from '../../navigation/useIsWide';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';
import { Legend } from './Legend';

// Presence is pale, leave is hollow and absence is solid, so that they differ by more than hue.
const PRESENCE_ALPHA_HEX = '66';
const LABEL_INTERVAL_DAYS = 7;

/** One stacked bar for each of `dates`. On a phone the bars are too narrow to be touch targets. */
export function PresenceChart({ dates, onSelectDate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatter();
  const isWide = useIsWide();
  const maxCount = Math.max(1, ...dates.map(({ workingDays }) => workingDays));
  const seriesColors = {
    presentDays: colors.success + PRESENCE_ALPHA_HEX,
    leaveDays: colors.primary,
    absentDays: colors.error,
  };
  const series = Object.entries(seriesColors).map(([name, color]) => ({
    name,
    color,
    icon: name === 'leaveDays' ? 'square-rounded-outline' : 'square-rounded',
    style:
      name === 'leaveDays'
        ? { backgroundColor: colors.card, borderColor: color, borderWidth: 2 }
        : { backgroundColor: color },
    label: t(`attendance.figures.${name}`),
  }));

  function renderColumn(totals, index) {
    const Column = isWide ? Touchable : View;
    const columnProps = isWide
      ? { onPress: () => onSelectDate(totals.date) }
      : { accessible: true, role: 'img' };
    const values = series.map(({ name, label }) => `${label} ${formatNumber(totals[name])}`);
    return (
      <Column
        key={totals.date}
        aria-label={[formatDate(totals.date), ...values].join(', ')}
        style={styles.column}
        {...columnProps}
      >
        <View style={styles.plot}>
          <View
            style={[styles.bar, { flexGrow: totals.workingDays / maxCount, backgroundColor: colors.border }]}
          >
            {series
              .filter(({ name }) => totals[name] > 0)
              .map(({ name, style }) => (
                <View
                  key={name}
                  style={[style, { flexGrow: totals[name] / Math.max(1, totals.workingDays) }]}
                />
              ))}
          </View>
        </View>
        {index % LABEL_INTERVAL_DAYS === 0 && (
          <AppText variant="bodySmall" tone="neutral" maxFontSizeMultiplier={1.2} style={styles.label}>
            {index + 1}
          </AppText>
        )}
      </Column>
    );
  }

  return (
    <Panel title={t('attendance.chartTitle')} style={styles.panel}>
      <View role="figure" style={styles.chart}>
        <View aria-hidden style={styles.scale}>
          {[maxCount, 0].map((count) => (
            <AppText key={count} variant="bodySmall" tone="neutral">
              {formatNumber(count)}
            </AppText>
          ))}
        </View>
        {dates.map(renderColumn)}
      </View>
      <Legend
        entries={[
          ...series,
          { icon: 'square-rounded', color: colors.strongBorder, label: t('attendance.statuses.uncounted') },
        ]}
      />
    </Panel>
  );
}

const LABEL_HEIGHT = 20;

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 12 },
  chart: { flexGrow: 1, minHeight: 104, flexDirection: 'row', gap: 2 },
  scale: {
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    paddingBottom: LABEL_HEIGHT,
    marginRight: SPACING.xs,
  },
  column: { flex: 1, alignItems: 'center', paddingBottom: LABEL_HEIGHT },
  plot: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-end' },
  bar: { minHeight: 2, flexDirection: 'column-reverse', borderRadius: 3, overflow: 'hidden' },
  label: { position: 'absolute', bottom: 0, width: SPACING.lg, textAlign: 'center' },
});
