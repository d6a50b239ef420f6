import { ALERT_EVENTS } from '../alerts/alertResources';
import { getDevice, getDeviceHistory, listDevices } from '../api/deviceApi';
import { useDebouncedValue } from '../data/useDebouncedValue';
import { useResource } from '../data/useResource';
import { useCurrentUser, useEnterprise } from '../session/sessionStore';

const refreshOn = ['device.updated', 'monitoring.updated', 'enterprise.updated'];

export function useDevices(enterpriseId, searchText) {
  const q = useDebouncedValue(searchText.trim());
  return useResource({
    key: ['devices', enterpriseId, q],
    load: ({ cursor }) => listDevices(enterpriseId, { q, cursor }),
    refreshOn,
    isTransient: q !== '',
  });
}

/** Returns the user's device of `type`, provided that they own exactly one. */
export function useOwnDevice(type) {
  const user = useCurrentUser();
  const { items } = useDevices(useEnterprise().id, '');
  const ownDevices = items.filter((device) => device.ownerId === user.id && device.type === type);
  return ownDevices.length === 1 ? ownDevices[0] : undefined;
}

export function useDevice(deviceId, { needsFreshData } = {}) {
  return useResource({
    key: ['device', deviceId],
    load: () => getDevice(deviceId),
    refreshOn,
    needsFreshData,
  });
}

export function useDeviceHistory(deviceId) {
  return useResource({
    key: ['deviceHistory', deviceId],
    load: () => getDeviceHistory(deviceId),
    refreshOn: ALERT_EVENTS,
  });
}
