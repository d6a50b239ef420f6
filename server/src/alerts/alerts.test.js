import { describe, expect } from 'vitest';
import { test } from '../../test/alertFixtures.js';
import { DISK_ALERT } from '../../test/alertSetup.js';

async function listAlertSubjects(server, user) {
  return (await server.listMail(user))
    .map(({ subject }) => subject)
    .filter((subject) => subject.includes('alert'));
}

describe('notification', () => {
  test('a repeated critical alert mails the owner, ticket requester and admin once', async ({
    server,
    firm,
    alice,
    bob,
    addDevice,
    createTicket,
    sendHook,
  }) => {
    await addDevice({ ownerId: bob.id });
    await createTicket('open', { device: 'nas' });
    await Promise.all([sendHook(DISK_ALERT), sendHook(DISK_ALERT)]);
    for (const user of [alice, bob, firm.admin])
      expect(await listAlertSubjects(server, user)).toEqual(['Critical alert on NAS: Disk 2 has failed']);
  });

  test('a critical alert reaches only the sockets of those who may see it', async ({
    firm,
    bob,
    sendHook,
  }) => {
    const [adminSocket, bobSocket] = await Promise.all([firm.admin.openSocket(), bob.openSocket()]);
    await sendHook(DISK_ALERT);
    await sendHook(DISK_ALERT);
    expect(await adminSocket.listEvents('alert.new')).toHaveLength(1);
    expect(await adminSocket.listEvents('notification.new')).toMatchObject([{ isUrgent: true }]);
    expect(await bobSocket.listEvents('alert.new')).toEqual([]);
  });

  test('a warning is mailed only when it first becomes critical', async ({ server, firm, sendHook }) => {
    await sendHook({ ...DISK_ALERT, level: 'warn' });
    expect(await listAlertSubjects(server, firm.admin)).toEqual([]);
    for (const level of ['critical', 'warn', 'critical']) await sendHook({ ...DISK_ALERT, level });
    expect(await listAlertSubjects(server, firm.admin)).toHaveLength(1);
  });
});

describe('the list', () => {
  test('an alert that fires after its resolution is a new one', async ({ sendHook, listAlerts }) => {
    for (const status of ['firing', 'firing', 'resolved', 'resolved', 'firing'])
      await sendHook({ ...DISK_ALERT, status });
    expect(await listAlerts()).toMatchObject([
      { repeatCount: 0, resolvedAt: null },
      { repeatCount: 1, resolvedAt: expect.any(String) },
    ]);
  });

  test('filters by level', async ({ firm, sendHook, listAlerts }) => {
    await sendHook(DISK_ALERT);
    await sendHook({ device: 'Printer', level: 'info', text: 'Toner is low' });
    expect(await listAlerts(firm.admin, '?level=info')).toMatchObject([{ device: 'Printer' }]);
  });

  test('pages through unresolved alerts, and then resolved ones', async ({ firm, sendHook }) => {
    for (const text of ['1', '2', '3', '4', '5']) await sendHook({ ...DISK_ALERT, text });
    for (const text of ['2', '4', '5']) await sendHook({ ...DISK_ALERT, text, status: 'resolved' });
    const texts = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await firm.admin.get(`${firm.path}/alerts?limit=2&cursor=${cursor}`);
      texts.push(...page.items.map(({ text }) => text));
      cursor = page.next;
    }
    expect(texts).toEqual(['3', '1', '5', '4', '2']);
  });

  test('read state is per person', async ({ firm, alice, addDevice, sendHook, listAlerts }) => {
    await addDevice({ ownerId: alice.id });
    await sendHook(DISK_ALERT);
    const [alert] = await listAlerts(alice);
    await alice.post(`/alerts/${alert.id}/read`);
    expect(await alice.get(`${firm.path}/alerts/unread-count`)).toEqual({ unreadCount: 0 });
    expect(await firm.admin.get(`${firm.path}/alerts/unread-count`)).toEqual({ unreadCount: 1 });
    expect(await firm.admin.post(`${firm.path}/alerts/read`)).toEqual({ unreadCount: 0 });
  });
});

describe('access', () => {
  test('a member sees an alert while they have an open ticket for its device', async ({
    alice,
    createTicket,
    sendHook,
    listAlerts,
  }) => {
    await sendHook(DISK_ALERT);
    const ticketPath = await createTicket('open', { device: 'Nas' });
    const [alert] = await listAlerts(alice);
    expect(await alice.get(`/alerts/${alert.id}`)).toMatchObject(DISK_ALERT);
    await alice.post(`${ticketPath}/cancel`);
    expect(await listAlerts(alice)).toEqual([]);
    await expect(alice.get(`/alerts/${alert.id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('a member cannot raise an alert or make a token', async ({ firm, alice }) => {
    await expect(alice.post(`${firm.path}/alerts`, DISK_ALERT)).rejects.toMatchObject({ status: 403 });
    await expect(alice.post(`${firm.path}/alert-token`)).rejects.toMatchObject({ status: 403 });
  });

  test('an agent raises an alert once the provider may monitor', async ({ firm, agent }) => {
    await expect(agent.post(`${firm.path}/alerts`, DISK_ALERT)).rejects.toMatchObject({ status: 404 });
    await firm.admin.patch(`${firm.path}/monitoring`, { isProviderAllowed: true });
    expect(await agent.post(`${firm.path}/alerts`, DISK_ALERT)).toMatchObject({
      ...DISK_ALERT,
      source: 'manual',
    });
  });

  test('an alert is resolved by hand once', async ({ firm }) => {
    const { id } = await firm.admin.post(`${firm.path}/alerts`, DISK_ALERT);
    expect(await firm.admin.post(`/alerts/${id}/resolve`)).toMatchObject({ resolvedAt: expect.any(String) });
    await expect(firm.admin.post(`/alerts/${id}/resolve`)).rejects.toMatchObject({ status: 409 });
  });

  test.for(['post', 'delete'])(
    '%s on the alert token ends the old one',
    async (method, { firm, sendHook }) => {
      await firm.admin[method](`${firm.path}/alert-token`);
      await expect(sendHook(DISK_ALERT)).rejects.toMatchObject({ status: 401 });
    },
  );

  test('a session token is no alert token', async ({ firm }) => {
    await expect(firm.admin.post('/alert-hooks/plain', DISK_ALERT)).rejects.toMatchObject({ status: 401 });
  });
});

test('an Uptime Kuma monitor that goes down and up is one resolved critical alert', async ({
  sendHook,
  listAlerts,
}) => {
  const monitor = { id: 7, name: 'Shop' };
  await sendHook({ monitor, heartbeat: { status: 0, msg: 'Timeout' } }, 'uptime-kuma');
  await sendHook({ monitor, heartbeat: { status: 1, msg: '200 - OK' } }, 'uptime-kuma');
  expect(await listAlerts()).toMatchObject([
    { device: 'Shop', level: 'critical', text: 'Timeout', resolvedAt: expect.any(String) },
  ]);
});
