import { MINUTE_MS } from '@daybench/rules/time';
import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';

function notifyUser(server, firm, user, path = '/me') {
  const { services, write } = server.context;
  const notice = {
    type: 'memberJoined',
    values: { name: 'Zoé', enterprise: 'Lyon Co' },
    path,
    mailCategory: 'invitations',
  };
  return write(() =>
    services.notifications.notifyUsers({ ...notice, userIds: [user.id], enterpriseId: firm.id }),
  );
}

test('the inbox is written in the language of the call', async ({ server, firm, alice }) => {
  await notifyUser(server, firm, alice);
  const { items } = await alice.get('/notifications', { 'Accept-Language': 'fr' });
  expect(items).toMatchObject([{ text: 'Zoé a rejoint Lyon Co', path: '/me', readAt: null }]);
});

test('an open socket receives the notification', async ({ server, firm, alice }) => {
  const socket = await alice.openSocket();
  await notifyUser(server, firm, alice);
  expect(await socket.waitForEvent('notification.new')).toMatchObject({ text: 'Zoé joined Lyon Co' });
});

test("mail is written in the recipient's language", async ({ server, firm }) => {
  const member = await firm.addMember('陈伟', { locale: 'zh-Hans' });
  await notifyUser(server, firm, member);
  expect(await server.listMail(member)).toMatchObject([{ subject: 'Zoé 加入了 Lyon Co' }]);
});

test('a muted category sends no mail', async ({ server, firm, alice }) => {
  await alice.patch('/me/mail-preferences', { invitations: false });
  await notifyUser(server, firm, alice);
  expect(await server.listMail(alice)).toEqual([]);
});

test('refused mail is delivered once, after a restart', async ({ server, firm, alice }) => {
  server.inbox.isDown = true;
  await notifyUser(server, firm, alice);
  expect(await server.listMail(alice)).toEqual([]);
  await server.stop();
  server.inbox.isDown = false;
  await server.start();
  await server.advanceTime(MINUTE_MS);
  expect(await server.listMail(alice)).toHaveLength(1);
});

test('a former member is not notified', async ({ server, firm, alice }) => {
  await alice.post(`${firm.path}/leave`);
  await notifyUser(server, firm, alice);
  expect((await alice.get('/notifications')).items).toEqual([]);
});

test("another user's notification cannot be marked read", async ({ server, firm, alice, bob }) => {
  await notifyUser(server, firm, alice);
  const [{ id }] = (await alice.get('/notifications')).items;
  await expect(bob.post(`/notifications/${id}/read`)).rejects.toMatchObject({ status: 404 });
});

test('reading a record marks only its own notifications', async ({ server, firm, alice }) => {
  for (const path of ['/events/1', '/events/1?occurrence=2027-03-02', '/events/12'])
    await notifyUser(server, firm, alice, path);
  await alice.post('/notifications/read-record', { path: '/events/1' });
  const { items } = await alice.get('/notifications');
  expect(items.filter(({ readAt }) => !readAt)).toMatchObject([{ path: '/events/12' }]);
});

test("reading a record leaves another user's notification unread", async ({ server, firm, alice, bob }) => {
  await notifyUser(server, firm, alice, '/events/1');
  await bob.post('/notifications/read-record', { path: '/events/1' });
  expect(await alice.get('/notifications/unread-count')).toEqual({ unreadCount: 1 });
});

test("a time is written in the reader's time zone", async ({ firm, alice, bob }) => {
  await bob.patch('/me', { timeZone: 'Asia/Shanghai' });
  const booking = {
    title: 'Review',
    start: '2027-03-02T09:00:00Z',
    durationMin: 30,
    mode: 'video',
    inviteeIds: [bob.id],
  };
  await alice.post(`${firm.path}/meetings`, booking);
  const [{ text }] = (await bob.get('/notifications')).items;
  expect(text).toMatch(/Alice Moreau.+Review.+17:00 \(UTC\+8\)/);
});
