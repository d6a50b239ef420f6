import { listDayEntries } from '@daybench/rules/events/scheduleEntries';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { getEntryAppearance, getEntryTitle } from '../../schedule/entryAppearance';
import { SPACING } from '../../theme/tokens';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Panel } from '../ui/Panel';
import { ResourceView } from '../ui/ResourceView';
import { ScrollContent } from '../ui/ScrollContent';
import { AgendaPanel } from './AgendaPanel';
import { DayMarkers } from './DayMarkers';

// These describe the day itself, and tint its cell.
const DAY_KINDS = ['dayOff', 'workingDay', 'leave'];

/** The month of `date` above that day's agenda. `schedule` is the resource of useMonthSchedule. */
export function MonthView({ schedule, date, today, onSelect }) {
  const { t } = useTranslation();
  const { viewerTimeZone, formatDate } = useFormatter();

  function describeDay(cellDate) {
    const entries = listDayEntries(schedule.items, cellDate, viewerTimeZone);
    const dayEntry = entries.findLast(({ kind }) => DAY_KINDS.includes(kind));
    const markedEntries = entries.filter(
      ({ kind, response }) => !DAY_KINDS.includes(kind) && response !== 'declined',
    );
    const { icon, tone } = dayEntry ? getEntryAppearance(dayEntry) : {};
    const labels = [
      dayEntry && getEntryTitle(dayEntry, t),
      markedEntries.length > 0 && t('schedule.entryCount', { count: markedEntries.length }),
    ];
    return {
      tone,
      marker: <DayMarkers icon={icon} tone={tone} entries={markedEntries} />,
      label: labels.filter(Boolean).join(', '),
    };
  }

  return (
    <ScrollContent onRefresh={schedule.reload}>
      <Panel style={styles.calendar}>
        <MonthCalendar today={today} selectedDate={date} describeDay={describeDay} onSelect={onSelect} />
      </Panel>
      <ResourceView resource={schedule}>
        {() => <AgendaPanel title={formatDate(date, 'longDate')} entries={schedule.items} date={date} />}
      </ResourceView>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
