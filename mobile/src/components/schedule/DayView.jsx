import { listDayEntries } from '@daybench/rules/events/scheduleEntries';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { getAgendaKey } from '../../schedule/entryAppearance';
import { SIZES, SPACING } from '../../theme/tokens';
import { DateSwitcher } from '../ui/DateSwitcher';
import { ResourceContent } from '../ui/ResourceContent';
import { DayTimeline } from './DayTimeline';
import { EntryBlock } from './EntryBlock';

const hasDuration = (entry) => !entry.isAllDay && entry.kind !== 'task';

/** One day: all-day entries and due tasks above the timeline. `schedule` is the resource of useMonthSchedule. */
export function DayView({ schedule, date, onSelect }) {
  const { colors } = useTheme();
  const { viewerTimeZone } = useFormatter();
  const entries = listDayEntries(schedule.items, date, viewerTimeZone);
  const pinnedEntries = entries.filter((entry) => !hasDuration(entry));

  return (
    <View style={[styles.view, { backgroundColor: colors.card }]}>
      <View style={[styles.header, { borderColor: colors.strongBorder }]}>
        <DateSwitcher date={date} onChange={onSelect} style={styles.switcher} />
        {pinnedEntries.length > 0 && (
          <ScrollView style={styles.pinnedScroller} contentContainerStyle={styles.pinnedEntries}>
            {pinnedEntries.map((entry) => (
              <EntryBlock key={getAgendaKey(entry)} entry={entry} date={date} style={styles.pinnedEntry} />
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
  switcher: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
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
