import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useQueueCounts } from '../../provider/providerResources';
import { SPACING } from '../../theme/tokens';
import { Row } from '../ui/Row';
import { CountCard } from './CountCard';

/** The tickets that wait for a member of the provider's staff. */
export function DeskCards() {
  const { t } = useTranslation();
  const counts = useQueueCounts().data;
  if (!counts) return null;
  return (
    <Row minItemWidth={130} style={styles.row}>
      <CountCard
        icon="tray-full"
        tone="warning"
        count={counts.unassigned}
        label={t('workbench.unassignedTickets')}
        onPress={() => router.push('/desk?view=unassigned')}
      />
      <CountCard
        icon="account-wrench-outline"
        tone="secondary"
        count={counts.mine}
        label={t('workbench.ownTickets')}
        onPress={() => router.push('/desk?view=mine')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md },
});
