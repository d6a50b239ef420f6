import { getAlert, listAlerts } from '../api/alertApi';
import { getMonitoring } from '../api/monitoringApi';
import { useResource } from '../data/useResource';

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
