import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';

const requestApp = (user, firm) =>
  user.post(`${firm.path}/subscription-requests`, { appId: 'payroll', reason: 'Month end' });
const getApp = async (user, firm) =>
  (await user.get(`${firm.path}/market-apps`)).items.find(({ id }) => id === 'payroll');
const sendAction = (user, { id }, action) => user.post(`/subscription-requests/${id}/${action}`);

test('the catalog is in the language of the call', async ({ alice }) => {
  const { items } = await alice.get('/market-apps', { 'Accept-Language': 'zh-TW' });
  expect(items.find(({ id }) => id === 'payroll').name).toBe('薪資計算');
});

test('a second request for a pending app is refused', async ({ firm, alice, bob }) => {
  await requestApp(alice, firm);
  await expect(requestApp(bob, firm)).rejects.toMatchObject({ status: 409, code: 'subscriptionPending' });
});

test('other members see only that a request is pending', async ({ firm, alice, bob }) => {
  await requestApp(alice, firm);
  const { status, requestId } = await getApp(bob, firm);
  expect({ status, requestId }).toEqual({ status: 'pending' });
  expect((await bob.get(`${firm.path}/subscription-requests`)).items).toEqual([]);
});

test('an approved app is subscribed until an admin ends it', async ({ firm, alice }) => {
  const request = await sendAction(firm.admin, await requestApp(alice, firm), 'approve');
  expect((await getApp(alice, firm)).status).toBe('subscribed');
  await sendAction(firm.admin, request, 'end');
  expect((await getApp(alice, firm)).status).toBe('available');
});

test('a rejected app can be requested again', async ({ firm, alice }) => {
  await sendAction(firm.admin, await requestApp(alice, firm), 'reject');
  expect(await requestApp(alice, firm)).toMatchObject({ status: 'pending' });
});

test('a request is decided once', async ({ firm, alice }) => {
  const request = await sendAction(firm.admin, await requestApp(alice, firm), 'reject');
  await expect(sendAction(firm.admin, request, 'approve')).rejects.toMatchObject({ status: 409 });
});

test('the requester may not decide', async ({ firm, alice }) => {
  await expect(sendAction(alice, await requestApp(alice, firm), 'approve')).rejects.toMatchObject({
    status: 403,
  });
});

test("the decision names the app in the requester's language", async ({ server, firm }) => {
  const wei = await firm.addMember('陈伟', { locale: 'zh-Hans' });
  await sendAction(firm.admin, await requestApp(wei, firm), 'approve');
  expect(await server.listMail(wei)).toMatchObject([{ subject: 'Ada Admin 已同意订阅“薪资核算”' }]);
});
