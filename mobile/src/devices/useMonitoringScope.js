import { useState } from 'react';
import { listMonitoredEnterprises } from '../api/alertSetupApi';
import { loadAllPages } from '../api/allPages';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

/** Whose devices and alerts are shown: the selected enterprise's or, for provider staff, a monitored customer's. */
export function useMonitoringScope() {
  const enterprise = useEnterprise();
  const [selectedId, selectEnterprise] = useState(null);
  const { items: customers } = useResource({
    key: ['monitoredEnterprises'],
    load: () => loadAllPages(listMonitoredEnterprises),
    refreshOn: ['monitoring.updated'],
    isEnabled: Boolean(enterprise.isProvider),
  });
  const isMonitored = (enterpriseId) => customers.some(({ id }) => id === enterpriseId);
  const enterpriseId = isMonitored(selectedId) ? selectedId : enterprise.id;

  return {
    enterpriseId,
    enterprises: [enterprise, ...customers.filter(({ id }) => id !== enterprise.id)],
    canManage: enterprise.role === 'admin' || isMonitored(enterpriseId),
    isAdmin: enterprise.role === 'admin' && enterpriseId === enterprise.id,
    selectEnterprise,
  };
}
