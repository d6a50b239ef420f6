import { deviceSchema } from '@daybench/rules/devices/deviceSchemas';
import { addDaysToDate, getZonedDate, HOUR_MS } from '@daybench/rules/time';

const DEVICES = [
  { name: 'Project NAS', type: 'server', hostname: 'nas01', ageDays: 900, warrantyDays: 1095 },
  { name: 'Showroom Wi-Fi', type: 'network', hostname: 'ap-showroom', ageDays: 1300, warrantyDays: 730 },
  { name: 'Studio plotter', type: 'printer', ageDays: 3000, warrantyDays: 730 },
  { name: 'Meeting room display', type: 'meeting', ageDays: 400, warrantyDays: 1095 },
  { name: 'Render workstation', type: 'computer', owner: 'lucas', ageDays: 1060, warrantyDays: 1095 },
  { name: 'Work phone', type: 'phone', owner: 'oliver', ageDays: 200, warrantyDays: 730 },
  { name: '財務室掃描器', type: 'printer', owner: 'yating', ageDays: 800, warrantyDays: 365 },
  { name: '采购部笔记本电脑', type: 'computer', owner: 'wei', ageDays: 500, warrantyDays: 1095 },
];

const WIFI_DOWN = { source: 'uptime-kuma', device: 'ap-showroom', level: 'warn', text: 'Ping timed out' };
const NAS_FULL = { source: 'alertmanager', device: 'nas01', level: 'warn', text: 'Volume 1 is 91% full' };
const BACKUP_FAILED = {
  source: 'plain',
  device: 'nas01',
  level: 'critical',
  text: 'The nightly backup failed',
};
const INK_LOW = { source: 'plain', device: 'Studio plotter', level: 'info', text: 'Cyan ink is at 15%' };

/** `[hoursAgo, report]`, oldest first. */
const REPORTS = [
  ...[600, 400, 200].flatMap((hoursAgo) => [
    [hoursAgo, WIFI_DOWN],
    [hoursAgo - 0.4, { ...WIFI_DOWN, isResolved: true }],
  ]),
  [80, NAS_FULL],
  [40, NAS_FULL],
  [20, INK_LOW],
  [6, BACKUP_FAILED],
  [4, NAS_FULL],
];

export async function addSampleData({ services, firm, people, now, getInstant, writeAt }) {
  const { camille } = people;

  function createDevice({ owner, ageDays, warrantyDays, ...device }) {
    const purchaseDate = addDaysToDate(getZonedDate(now, firm.timeZone), -ageDays);
    const warrantyEndDate = addDaysToDate(purchaseDate, warrantyDays);
    const input = deviceSchema.parse({
      ...device,
      ownerId: people[owner]?.id,
      purchaseDate,
      warrantyEndDate,
    });
    return services.devices.createDevice(camille, firm.id, input);
  }

  const { token } = await writeAt(getInstant(-25, '10:30'), () =>
    services.monitoring.replaceToken(camille, firm.id),
  );
  const [nas, accessPoint] = await writeAt(getInstant(-25, '11:00'), () => {
    services.monitoring.updateSettings(camille, firm.id, { isProviderAllowed: true });
    return DEVICES.map(createDevice);
  });

  let lastAlertId;
  for (const [hoursAgo, { source, ...report }] of REPORTS) {
    lastAlertId = await writeAt(now - hoursAgo * HOUR_MS, () =>
      services.alertIntake.recordReport(services.monitoring.authenticateHook(token), source, report),
    );
  }

  return [
    { name: 'help-devices', path: '/devices', expectedText: nas.name },
    { name: 'help-device', path: `/devices/${accessPoint.id}`, expectedText: 'Latest alerts' },
    { name: 'help-device-new', path: '/devices/new', expectedText: 'Purchase date' },
    { name: 'help-device-edit', path: `/devices/${nas.id}/edit`, expectedText: 'Purchase date' },
    { name: 'help-alerts', path: '/alerts', expectedText: BACKUP_FAILED.text },
    { name: 'help-alert', path: `/alerts/${lastAlertId}`, expectedText: NAS_FULL.text },
    { name: 'help-alert-new', path: '/alerts/new', expectedText: 'What is wrong' },
    { name: 'help-monitoring', path: '/admin/monitoring', expectedText: 'Alert token' },
    { name: 'help-recommendations', path: '/recommendations', expectedText: 'Deal with an unresolved alert' },
  ].map((screen) => ({ ...screen, person: 'camille' }));
}
