import { test as baseTest, expect } from '../support/fixtures.js';
import { startAlertmanager } from './alertmanagerProcess.js';

const test = baseTest.extend({
  alertmanager: async ({ server, firm }, provide, testInfo) => {
    const { token } = await firm.admin.post(`${firm.path}/alert-token`);
    const hookUrl = `${server.url}/api/v1/alert-hooks/alertmanager`;
    const alertmanager = await startAlertmanager({ dataDirectory: testInfo.outputPath(), hookUrl, token });
    await provide(alertmanager);
    await alertmanager.stop();
  },
});

test('an alert that Alertmanager fires, repeats and resolves is one alert, notified once', async ({
  server,
  firm,
  alertmanager,
}) => {
  const socket = await firm.admin.openSocket();
  const listAlerts = async () => (await firm.admin.get(`${firm.path}/alerts`)).items;
  const alert = {
    labels: { alertname: 'DiskFull', instance: 'nas01:9100', severity: 'critical' },
    annotations: { summary: 'Volume 1 is full' },
    startsAt: new Date().toISOString(),
  };

  await alertmanager.postAlert(alert);
  await expect.poll(async () => (await listAlerts())[0]?.repeatCount ?? 0).toBeGreaterThanOrEqual(2);
  expect(await listAlerts()).toMatchObject([
    { device: 'nas01', level: 'critical', at: alert.startsAt, resolvedAt: null },
  ]);

  await alertmanager.postAlert({ ...alert, endsAt: new Date().toISOString() });
  await expect.poll(listAlerts).toMatchObject([{ resolvedAt: expect.any(String) }]);

  expect(await socket.listEvents('alert.new')).toHaveLength(1);
  expect(await socket.listEvents('notification.new')).toMatchObject([{ isUrgent: true }]);
  expect(await server.listMail(firm.admin)).toMatchObject([
    { subject: 'Critical alert on nas01: Volume 1 is full' },
  ]);
});
