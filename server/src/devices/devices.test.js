import { expect } from 'vitest';
import { test } from '../../test/alertFixtures.js';
import { DISK_ALERT } from '../../test/alertSetup.js';

const listNames = async (user, path) => (await user.get(path)).items.map(({ name }) => name);

test('an admin lists every device, and a member those that they own', async ({ firm, alice, addDevice }) => {
  await addDevice();
  await addDevice({ name: 'Laptop 4', ownerId: alice.id });
  expect(await listNames(firm.admin, `${firm.path}/devices`)).toEqual(['Laptop 4', 'NAS']);
  expect(await listNames(alice, `${firm.path}/devices`)).toEqual(['Laptop 4']);
});

test('search ignores accents and finds a Chinese word', async ({ firm, addDevice }) => {
  await addDevice({ name: 'PC d’Hélène' });
  await addDevice({ name: '前台打印机' });
  expect(await listNames(firm.admin, `${firm.path}/devices?q=helene`)).toEqual(['PC d’Hélène']);
  expect(await listNames(firm.admin, `${firm.path}/devices?q=打印`)).toEqual(['前台打印机']);
});

test('a name or hostname is unique, whatever its case and width', async ({ addDevice }) => {
  await addDevice();
  await expect(addDevice({ name: 'ｎａｓ' })).rejects.toMatchObject({ status: 422, code: 'deviceNameTaken' });
  await expect(addDevice({ name: 'Other', hostname: 'nas' })).rejects.toHaveProperty('fields.hostname');
});

test('the owner must be a member', async ({ outsider, addDevice }) => {
  await expect(addDevice({ ownerId: outsider.id })).rejects.toHaveProperty('fields.ownerId');
});

test('a warranty cannot end before the purchase', async ({ addDevice }) => {
  const dates = { purchaseDate: '2026-05-01', warrantyEndDate: '2026-04-30' };
  await expect(addDevice(dates)).rejects.toHaveProperty('fields.warrantyEndDate');
});

test('the owner sees a device but cannot change it', async ({ alice, addDevice }) => {
  const device = await addDevice({ ownerId: alice.id });
  expect(await alice.get(`/devices/${device.id}`)).toMatchObject({ name: 'NAS', canEdit: false });
  await expect(alice.put(`/devices/${device.id}`, device)).rejects.toMatchObject({ status: 403 });
  await expect(alice.delete(`/devices/${device.id}`)).rejects.toMatchObject({ status: 403 });
});

test('a colleague, an outsider and an uninvolved agent get 404', async ({
  bob,
  outsider,
  agent,
  addDevice,
}) => {
  const { id } = await addDevice();
  for (const user of [bob, outsider, agent])
    await expect(user.get(`/devices/${id}`)).rejects.toMatchObject({ status: 404 });
});

test('an agent sees a device that a ticket names, read-only', async ({ agent, addDevice, createTicket }) => {
  const { id } = await addDevice();
  await createTicket('open', { device: 'nas' });
  expect(await agent.get(`/devices/${id}`)).toMatchObject({ canEdit: false });
});

test('the provider manages devices only while it may monitor', async ({ firm, agent }) => {
  await firm.admin.patch(`${firm.path}/monitoring`, { isProviderAllowed: true });
  const { id } = await agent.post(`${firm.path}/devices`, { name: 'Router', type: 'network' });
  expect(await listNames(agent, '/monitored-enterprises')).toEqual(['Lyon Co']);
  await firm.admin.patch(`${firm.path}/monitoring`, { isProviderAllowed: false });
  await expect(agent.get(`/devices/${id}`)).rejects.toMatchObject({ status: 404 });
});

test('the history holds the tickets and alerts of a device', async ({
  alice,
  addDevice,
  createTicket,
  sendHook,
}) => {
  const { id } = await addDevice({ ownerId: alice.id });
  await createTicket('open', { device: 'NAS', deviceId: id, problem: 'It beeps' });
  await sendHook(DISK_ALERT);
  await sendHook({ ...DISK_ALERT, device: 'Router' });
  expect(await alice.get(`/devices/${id}/history`)).toMatchObject({
    tickets: [{ problem: 'It beeps' }],
    alerts: [DISK_ALERT],
  });
});

test('registering a device adopts the earlier alerts on its hostname', async ({
  addDevice,
  sendHook,
  listAlerts,
}) => {
  await sendHook({ ...DISK_ALERT, device: '10.0.0.5' });
  const { id } = await addDevice({ hostname: '10.0.0.5' });
  expect(await listAlerts()).toMatchObject([{ device: 'NAS', deviceId: id }]);
});

test('deleting a device keeps its alerts', async ({ firm, addDevice, sendHook, listAlerts }) => {
  const { id } = await addDevice();
  await sendHook(DISK_ALERT);
  await firm.admin.delete(`/devices/${id}`);
  expect(await listAlerts()).toMatchObject([{ device: 'NAS', deviceId: null }]);
});

test('the devices of a member who leaves become shared', async ({ firm, alice, addDevice }) => {
  const { id } = await addDevice({ ownerId: alice.id });
  await alice.post(`${firm.path}/leave`);
  expect(await firm.admin.get(`/devices/${id}`)).toMatchObject({ ownerId: null });
});
