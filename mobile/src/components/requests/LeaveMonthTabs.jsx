import { addMonthsToMonth } from '@daybench/rules/time';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { SPACING } from '../../theme/tokens';
import { SegmentedTabs } from '../ui/SegmentedTabs';

// Sick leave is often asked for afterwards.
const PAST_MONTH_COUNT = 1;
const FUTURE_MONTH_COUNT = 12;

/** Reaches any month of the coming year in one press. The date fields can set a `month` outside them. */
export function LeaveMonthTabs({ month, today, onChange }) {
  const { formatDate } = useFormatter();
  const nearMonths = Array.from({ length: PAST_MONTH_COUNT + 1 + FUTURE_MONTH_COUNT }, (_, index) =>
    addMonthsToMonth(today.slice(0, 7), index - PAST_MONTH_COUNT),
  );
  const options = [...new Set([...nearMonths, month])].sort().map((value) => ({
    value,
    label: formatDate(
      `${value}-01`,
      value.startsWith(today.slice(0, 4)) ? 'shortMonth' : 'shortMonthWithYear',
    ),
  }));
  return (
    <View style={styles.tabs}>
      <SegmentedTabs options={options} value={month} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: SPACING.sm },
});
