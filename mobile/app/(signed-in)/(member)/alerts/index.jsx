import { ALERT_LEVELS } from '@daybench/rules/alerts/alertSchemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../../../src/alerts/alertResources';
import { markAllAlertsRead } from '../../../../src/api/alertApi';
import { AlertRow } from '../../../../src/components/alerts/AlertRow';
import { ScopeSelector } from '../../../../src/components/devices/ScopeSelector';
import { IconAction } from '../../../../src/components/ui/IconAction';
import { MenuButton } from '../../../../src/components/ui/MenuButton';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';
import { SegmentedTabs } from '../../../../src/components/ui/SegmentedTabs';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { useSubmit } from '../../../../src/data/useSubmit';
import { useMonitoringScope } from '../../../../src/devices/useMonitoringScope';

const FILTERS = ['all', ...[...ALERT_LEVELS].reverse()];

const openMonitoring = () => router.push('/admin/monitoring');

export default function AlertListScreen() {
  const { t } = useTranslation();
  const scope = useMonitoringScope();
  const [filter, setFilter] = useState('all');
  const level = filter === 'all' ? undefined : filter;
  const alerts = useAlerts(scope.enterpriseId, level);
  const reading = useSubmit(() => markAllAlertsRead(scope.enterpriseId));
  const raiseAlert = () => router.push(`/alerts/new?enterpriseId=${scope.enterpriseId}`);

  function getEmptyState() {
    if (level) return { message: t('alerts.emptyLevel') };
    if (!scope.isAdmin) return { message: t('alerts.empty') };
    return {
      message: t('alerts.emptyForAdmin'),
      actionLabel: t('monitoring.open'),
      onAction: openMonitoring,
    };
  }

  const actions = (
    <>
      <MenuButton
        items={[
          { label: t('alerts.markAllRead'), icon: 'check-all', onPress: reading.submit },
          scope.isAdmin && { label: t('monitoring.open'), icon: 'connection', onPress: openMonitoring },
        ]}
      />
      {scope.canManage && <IconAction isFilled icon="plus" label={t('alerts.new')} onPress={raiseAlert} />}
    </>
  );

  return (
    <Screen title={t('alerts.title')} actions={actions}>
      <ScopeSelector scope={scope} />
      <SegmentedTabs
        options={FILTERS.map((value) => ({ value, label: t(`alerts.levels.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <ResourceList
        key={`${scope.enterpriseId}/${filter}`}
        resource={alerts}
        header={reading.error && <SubmitError submission={reading} />}
        renderItem={(alert) => <AlertRow alert={alert} />}
        empty={{ icon: 'shield-check-outline', ...getEmptyState() }}
      />
    </Screen>
  );
}
