import { DAY_MS } from '@daybench/rules/time';
import { expect } from 'vitest';
import { test as baseTest } from '../../test/alertFixtures.js';
import { DISK_ALERT } from '../../test/alertSetup.js';

const test = baseTest.extend({
  listRecommendations: async ({ firm }, provide) =>
    provide(async (user = firm.admin) => (await user.get(`${firm.path}/recommendations`)).items),
});

test('a firm without data has none', async ({ listRecommendations }) => {
  expect(await listRecommendations()).toEqual([]);
});

test('the third ticket on a device counts, whether picked or typed', async ({
  alice,
  addDevice,
  createTicket,
  listRecommendations,
}) => {
  const { id } = await addDevice({ ownerId: alice.id });
  await createTicket('open', { device: 'NAS', deviceId: id });
  await createTicket('open', { device: 'nas' });
  expect(await listRecommendations()).toEqual([]);
  await createTicket('open', { device: 'Nas' });
  expect(await listRecommendations()).toMatchObject([
    { kind: 'repeatTickets', deviceId: id, values: { total: 3 } },
  ]);
});

test('tickets from help chats are not counted as one device', async ({
  firm,
  alice,
  listRecommendations,
}) => {
  for (let index = 0; index < 3; index += 1) {
    const { id } = await alice.post(`${firm.path}/help-chats`);
    await alice.post(`/help-chats/${id}/hand-off`);
  }
  expect(await listRecommendations()).toEqual([]);
});

test('tickets that name only a type of device are not counted as one device', async ({
  createTicket,
  listRecommendations,
}) => {
  for (let index = 0; index < 3; index += 1) await createTicket('open', { device: 'Ordinateur' });
  expect(await listRecommendations()).toEqual([]);
});

test('three alerts on a device are recurring', async ({ sendHook, listRecommendations }) => {
  for (const text of ['Disk 1', 'Disk 2', 'Fan']) await sendHook({ ...DISK_ALERT, text });
  expect(await listRecommendations()).toMatchObject([
    { kind: 'recurringAlerts', device: 'NAS', values: { total: 3 } },
  ]);
});

test('an alert counts as unresolved after two days', async ({ server, sendHook, listRecommendations }) => {
  await sendHook(DISK_ALERT);
  await server.advanceTime(2 * DAY_MS - 1);
  expect(await listRecommendations()).toEqual([]);
  await server.advanceTime(1);
  expect(await listRecommendations()).toMatchObject([
    { kind: 'unresolvedAlert', values: { days: 2, text: DISK_ALERT.text } },
  ]);
});

test('a warranty counts in its last 60 days', async ({ addDevice, listRecommendations }) => {
  for (const date of ['2027-02-28', '2027-04-30', '2027-05-01'])
    await addDevice({ name: date, warrantyEndDate: date });
  expect(await listRecommendations()).toMatchObject([
    { kind: 'warrantyEnding', values: { date: '2027-04-30' } },
  ]);
});

test('a computer is old from its fifth anniversary', async ({ addDevice, listRecommendations }) => {
  for (const date of ['2022-03-01', '2022-03-02'])
    await addDevice({ name: date, type: 'computer', purchaseDate: date });
  expect(await listRecommendations()).toMatchObject([
    { kind: 'oldDevice', device: '2022-03-01', values: { years: 5 } },
  ]);
});

test('a member gets those of their own devices only', async ({ alice, addDevice, listRecommendations }) => {
  await addDevice({ purchaseDate: '2019-01-01' });
  await addDevice({ name: 'Laptop 4', purchaseDate: '2019-01-01', ownerId: alice.id });
  expect(await listRecommendations(alice)).toMatchObject([{ device: 'Laptop 4' }]);
});

test('a dismissal hides one for 90 days', async ({ server, firm, addDevice, listRecommendations }) => {
  await addDevice({ purchaseDate: '2019-01-01' });
  const [{ id }] = await listRecommendations();
  await firm.admin.post(`${firm.path}/recommendations/${id}/dismiss`);
  expect(await listRecommendations()).toEqual([]);
  await server.advanceTime(90 * DAY_MS);
  expect(await listRecommendations(await server.signIn(firm.admin.id))).toMatchObject([{ id }]);
});

test('an outsider gets 404', async ({ outsider, listRecommendations }) => {
  await expect(listRecommendations(outsider)).rejects.toMatchObject({ status: 404 });
});
