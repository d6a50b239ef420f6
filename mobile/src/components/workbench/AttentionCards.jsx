import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEnterprise } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { Row } from '../ui/Row';
import { CountCard } from './CountCard';
import { DeskCards } from './DeskCards';

export function AttentionCards({ workbench }) {
  const { t } = useTranslation();
  const { pendingApprovalCount, openTaskCount, overdueTaskCount } = workbench;
  const { isProvider, role } = useEnterprise();
  return (
    <>
      <Row minItemWidth={130} style={styles.row}>
        <CountCard
          icon="clipboard-check-outline"
          tone="primary"
          count={pendingApprovalCount}
          label={t('workbench.pendingApprovals')}
          onPress={() => router.push('/approvals')}
        />
        <CountCard
          icon="checkbox-marked-circle-outline"
          tone="success"
          count={openTaskCount}
          label={t('workbench.openTasks')}
          warning={overdueTaskCount > 0 && t('workbench.overdueTasks', { count: overdueTaskCount })}
          onPress={() => router.push('/tasks?scope=assigned')}
        />
      </Row>
      {isProvider && role !== 'member' && <DeskCards />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md },
});
