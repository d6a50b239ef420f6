import { hash } from 'node:crypto';
import { ALERT_LEVELS } from '@daybench/rules/alerts/alertSchemas';
import { toIso } from '@daybench/rules/time';
import { truncateText } from '@daybench/rules/truncateText';
import { toDeviceKey } from '../devices/deviceKey.js';
import { createId } from '../platform/ids.js';
import { createAlertStore } from './alertStore.js';
import { toAlertSubject } from './alertSubject.js';

const MAX_NOTIFICATION_TEXT_LENGTH = 120;

/** Turns reports into alerts. Reports with one key are one alert until it is resolved. Checks no access. */
export function createAlertIntakeService({ database, clock, hooks, realtime, services }) {
  const store = createAlertStore(database);

  hooks.on('device.saved', store.linkDevice);

  function publishAlert(alertId, eventType) {
    const alert = store.findAlert(alertId);
    const { id, enterpriseId, device, level } = alert;
    const viewerIds = services.deviceAccess.listViewerIds(toAlertSubject(alert));
    realtime.publishEvent(viewerIds, eventType, { id, enterpriseId, device, level });
    return alert;
  }

  function announceAlert(alertId) {
    const alert = publishAlert(alertId, 'alert.new');
    if (alert.level !== 'critical') return;
    services.notifications.notifyUsers({
      userIds: [
        ...services.deviceAccess.listRequesterIds(toAlertSubject(alert)),
        ...services.members.listAdminIds(alert.enterpriseId),
      ],
      enterpriseId: alert.enterpriseId,
      type: 'criticalAlert',
      values: {
        device: alert.device,
        text: truncateText(alert.text.split('\n')[0], MAX_NOTIFICATION_TEXT_LENGTH),
      },
      path: `/alerts/${alertId}`,
      mailCategory: 'alerts',
      isUrgent: true,
    });
  }

  function openAlert(identity, report) {
    const id = createId();
    const receivedAt = toIso(clock.now());
    const registeredDevice = services.devices.findDeviceByName(identity.enterpriseId, report.device);
    const device = registeredDevice?.name ?? report.device;
    store.insertAlert({
      ...report,
      ...identity,
      id,
      device,
      deviceKey: toDeviceKey(device),
      deviceId: registeredDevice?.id ?? null,
      at: report.at ?? receivedAt,
      receivedAt,
    });
    announceAlert(id);
    return id;
  }

  /** The level only rises, so that an alert that alternates between two levels is announced once at each. */
  function repeatAlert(alert, { level, text }) {
    const isEscalation = ALERT_LEVELS.indexOf(level) > ALERT_LEVELS.indexOf(alert.level);
    const receivedAt = toIso(clock.now());
    store.recordRepeat({ id: alert.id, level: isEscalation ? level : alert.level, text, receivedAt });
    if (isEscalation) {
      store.deleteReads(alert.id);
      announceAlert(alert.id);
    } else {
      publishAlert(alert.id, 'alert.updated');
    }
  }

  function resolveAlert(alertId) {
    store.resolveAlert(alertId, toIso(clock.now()));
    publishAlert(alertId, 'alert.updated');
  }

  /** Returns the id of the alert that `report` opened, repeated or resolved, if there is one. */
  function recordReport(enterpriseId, source, report) {
    const key = report.key ?? [toDeviceKey(report.device), report.text];
    const identity = { enterpriseId, source, fingerprint: hash('sha256', JSON.stringify(key), 'base64url') };
    const alert = store.findUnresolved(identity);
    if (!alert) return report.isResolved ? undefined : openAlert(identity, report);
    if (report.isResolved) resolveAlert(alert.id);
    else repeatAlert(alert, report);
    return alert.id;
  }

  /** The growth is counted by admin, so that creating more enterprises gives nobody more disk space. */
  function recordHookReports(enterpriseId, source, reports) {
    const [adminId] = services.members.listAdminIds(enterpriseId);
    services.quota.runWithGrowthLimit(`alerts/${adminId}`, () => {
      for (const report of reports) recordReport(enterpriseId, source, report);
    });
  }

  return { recordReport, recordHookReports, resolveAlert };
}
