import { listDayEntries } from '@daybench/rules/events/scheduleEntries';
import { addDaysToDate } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { getEntryKey } from '../../schedule/entryAppearance';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';
import { ResourceContent } from '../ui/ResourceContent';
import { DayTimeline } from './DayTimeline';
import { EntryBlock } from './EntryBlock';

const hasDuration = (entry) => !entry.isAllDay && entry.kind !== 'task';

/** One day: all-day entries and due tasks above the timeline. `schedule` is the resource of useMonthSchedule. */
export function DayView({ schedule, date, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { viewerTimeZone, formatDate } = useFormatter();
  const entries = listDayEntries(schedule.items, date, viewerTimeZone);
  const pinnedEntries = entries.filter((entry) => !hasDuration(entry));

  return (
    <View style={[styles.view, { backgroundColor: colors.card }]}>
      <View style={[styles.header, { borderColor: colors.strongBorder }]}>
        <View style={styles.switcher}>
          <IconAction
            icon="chevron-left"
            label={t('schedule.previousDay')}
            onPress={() => onSelect(addDaysToDate(date, -1))}
          />
          <AppText variant="titleMedium" aria-live="polite" style={styles.title}>
            {formatDate(date, 'longDate')}
          </AppText>
          <IconAction
            icon="chevron-right"
            label={t('schedule.nextDay')}
            onPress={() => onSelect(addDaysToDate(date, 1))}
          />
        </View>
        {pinnedEntries.length > 0 && (
          <ScrollView style={styles.pinnedScroller} contentContainerStyle={styles.pinnedEntries}>
            {pinnedEntries.map((entry) => (
              <EntryBlock key={getEntryKey(entry)} entry={entry} date={date} style={styles.pinnedEntry} />
            ))}
          </ScrollView>
        )}
      </View>
      <ResourceContent resource={schedule}>
        {() => <DayTimeline key={date} date={date} entries={entries.filter(hasDuration)} />}
      </ResourceContent>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1, textAlign: 'center' },
  // Two and a half rows, so that a cut row shows that there are more.
  pinnedScroller: { maxHeight: 120, flexGrow: 0 },
  pinnedEntries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingTop: 0,
  },
  pinnedEntry: { flexGrow: 1, flexShrink: 1, flexBasis: 170, minHeight: SIZES.touchTarget },
});
