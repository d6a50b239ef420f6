import { toIso } from '@daybench/rules/time';
import { toDeviceKey } from '../devices/deviceKey.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../platform/errors.js';
import { buildPage, decodeCursor, MAX_SORT_KEY } from '../platform/paging.js';
import { createAlertListStore } from './alertListStore.js';
import { createAlertStore } from './alertStore.js';
import { toAlertSubject } from './alertSubject.js';

const DEVICE_HISTORY_SIZE = 20;

export function createAlertService({ database, clock, realtime, services }) {
  const store = createAlertStore(database);
  const listStore = createAlertListStore(database);

  /** The alerts that `user` may list: those on `deviceKeys`, or all of them when that is null. */
  function getScope(user, enterpriseId) {
    const scope = { enterpriseId, userId: user.id, deviceKeys: null };
    if (services.deviceAccess.requireListAccess(user, enterpriseId).isManager) return scope;
    const ticketDeviceNames = services.deviceTickets
      .listOpenTicketDevices(enterpriseId, user.id)
      .map(({ deviceId, device }) => services.devices.findDevice(enterpriseId, deviceId)?.name ?? device);
    const deviceNames = [...services.devices.listOwnedNames(enterpriseId, user.id), ...ticketDeviceNames];
    return { ...scope, deviceKeys: deviceNames.map(toDeviceKey) };
  }

  /** Unresolved alerts come first, and then resolved ones, each newest first. */
  function getPage(scope, { level = null, cursor, limit }) {
    const [isUnresolved, beforeId] = decodeCursor(cursor, [true, MAX_SORT_KEY]);
    const filter = { ...scope, level, limit };
    const rows = listStore.listAlerts({ ...filter, isUnresolved, beforeId });
    if (isUnresolved && rows.length <= limit)
      rows.push(...listStore.listAlerts({ ...filter, isUnresolved: false, beforeId: MAX_SORT_KEY }));
    return buildPage(rows, limit, ({ id, resolvedAt }) => [resolvedAt === null, id]);
  }

  /** The caller has checked that `user` may see the device. */
  function listDeviceAlerts(user, { enterpriseId, name }) {
    const scope = { enterpriseId, userId: user.id, deviceKeys: [toDeviceKey(name)] };
    return getPage(scope, { limit: DEVICE_HISTORY_SIZE }).items;
  }

  function viewAlert(user, alertId) {
    const alert = store.findAlert(alertId, user.id);
    if (!alert) throw new NotFoundError();
    const subject = toAlertSubject(alert);
    const { canEdit } = services.deviceAccess.requireViewer(user, subject);
    const hasOpenTicket =
      canEdit && services.deviceTickets.listOpenRequesterIds(alert.enterpriseId, subject).length > 0;
    return { ...alert, canEdit, hasOpenTicket };
  }

  function createAlert(user, enterpriseId, input) {
    services.deviceAccess.requireManager(user, enterpriseId);
    return viewAlert(user, services.alertIntake.recordReport(enterpriseId, 'manual', input));
  }

  function resolveAlert(user, alertId) {
    const alert = viewAlert(user, alertId);
    if (!alert.canEdit) throw new ForbiddenError('adminOnly');
    if (alert.resolvedAt) throw new ConflictError();
    services.alertIntake.resolveAlert(alertId);
    return viewAlert(user, alertId);
  }

  function getUnreadCount(user, enterpriseId) {
    return { unreadCount: listStore.countUnread(getScope(user, enterpriseId)) };
  }

  function markRead(user, alertId) {
    const { enterpriseId } = viewAlert(user, alertId);
    store.insertRead(alertId, user.id, toIso(clock.now()));
    realtime.publishEvent([user.id], 'alert.read', { enterpriseId });
    return viewAlert(user, alertId);
  }

  function markAllRead(user, enterpriseId) {
    listStore.markUnresolvedRead({ ...getScope(user, enterpriseId), readAt: toIso(clock.now()) });
    realtime.publishEvent([user.id], 'alert.read', { enterpriseId });
    return getUnreadCount(user, enterpriseId);
  }

  /** Per device, the warnings and critical alerts since `recentSince`, and those unresolved since `staleBefore`. */
  function summarizeAlerts(user, enterpriseId, { recentSince, staleBefore }) {
    const scope = getScope(user, enterpriseId);
    return {
      recentAlerts: listStore.countRecentByDevice({ ...scope, recentSince }),
      staleAlerts: listStore.listStaleByDevice({ ...scope, staleBefore }),
    };
  }

  return {
    listAlerts: (user, enterpriseId, query) => getPage(getScope(user, enterpriseId), query),
    listDeviceAlerts,
    viewAlert,
    createAlert,
    resolveAlert,
    getUnreadCount,
    markRead,
    markAllRead,
    summarizeAlerts,
  };
}
