import { getAlert, getUnreadAlertCount, listAlerts } from '../api/alertApi';
import { getMonitoring } from '../api/alertSetupApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

// Owning a device or having an open ticket for it decides which alerts a member sees.
export const ALERT_EVENTS = [
  'alert.new',
  'alert.updated',
  'alert.read',
  'device.updated',
  'monitoring.updated',
  'ticket.updated',
];

export function useAlerts(enterpriseId, level) {
  return useResource({
    key: ['alerts', enterpriseId, level],
    load: ({ cursor }) => listAlerts(enterpriseId, { level, cursor }),
    refreshOn: ALERT_EVENTS,
  });
}

export function useMonitoring(enterpriseId) {
  return useResource({
    key: ['monitoring'],
    load: () => getMonitoring(enterpriseId),
    refreshOn: ALERT_EVENTS,
  });
}

export function useAlert(alertId) {
  return useResource({ key: ['alert', alertId], load: () => getAlert(alertId), refreshOn: ALERT_EVENTS });
}

/** The number of unresolved alerts in the selected enterprise that the user has not opened. */
export function useUnreadAlertCount() {
  const enterprise = useEnterprise();
  const { data } = useResource({
    key: ['unreadAlertCount'],
    load: () => getUnreadAlertCount(enterprise.id),
    refreshOn: ALERT_EVENTS,
  });
  return data?.unreadCount ?? 0;
}
