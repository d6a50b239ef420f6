import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DAY_STATUS_STYLES } from '../../attendance/dayDescription';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Panel } from '../ui/Panel';
import { Legend } from './Legend';

/** The month of `selectedDate`, coloured by the status of `days`. */
export function AttendanceCalendar({ days, today, selectedDate, onSelect }) {
  const { t } = useTranslation();

  const describeStatus = (status) => ({
    ...DAY_STATUS_STYLES[status],
    label: t(`attendance.statuses.${status}`),
  });

  function describeDay(date) {
    const day = days.find((candidate) => candidate.date === date);
    if (!day) return null;
    const { tone, icon, label } = describeStatus(day.status);
    return { tone, label, marker: icon && <Icon name={icon} tone={tone} size={14} /> };
  }

  return (
    <Panel style={styles.panel}>
      <MonthCalendar
        today={today}
        selectedDate={selectedDate}
        describeDay={describeDay}
        onSelect={onSelect}
      />
      <Legend entries={Object.keys(DAY_STATUS_STYLES).map(describeStatus)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACING.xs, gap: SPACING.sm },
});
