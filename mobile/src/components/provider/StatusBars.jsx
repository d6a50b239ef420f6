import { ACTIVE_STATUSES } from '@daybench/rules/tickets/ticketTransitions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeTicketStatus } from '../../tickets/ticketText';
import { AppText } from '../ui/AppText';
import { ProportionBar } from '../ui/ProportionBar';
import { Row } from '../ui/Row';

/** A bar for each active status, scaled to the largest count. */
export function StatusBars({ statusCounts }) {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...Object.values(statusCounts));

  return ACTIVE_STATUSES.map((status) => {
    const { label, tone } = describeTicketStatus({ status }, t);
    const count = statusCounts[status] ?? 0;
    return (
      <View key={status} accessible>
        <Row style={styles.labels}>
          <AppText>{label}</AppText>
          <AppText variant="labelLarge">{count}</AppText>
        </Row>
        <ProportionBar fraction={count / maxCount} tone={tone} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
});
