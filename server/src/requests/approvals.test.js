import { expect } from 'vitest';
import { EXPENSE_INPUT, LEAVE_INPUT, listRequestIds, test as baseTest } from '../../test/requestFixtures.js';

const test = baseTest.extend({
  request: async ({ firm, bob, submitRequest }, provide) =>
    provide(await submitRequest({ ...LEAVE_INPUT, approverIds: [bob.id, firm.admin.id] })),
});

test('the first approval moves the request to step 2', async ({ bob, request }) => {
  expect(await bob.post(`${request.path}/approve`)).toMatchObject({ status: 'pending', currentStep: 2 });
});

test('the final approval approves the request', async ({ firm, bob, request }) => {
  await bob.post(`${request.path}/approve`);
  expect(await firm.admin.post(`${request.path}/approve`)).toMatchObject({ status: 'approved', days: 1 });
});

test('a later approver cannot decide early', async ({ firm, request }) => {
  await expect(firm.admin.post(`${request.path}/approve`)).rejects.toMatchObject({ status: 403 });
});

test('a rejection needs a reason', async ({ bob, request }) => {
  await expect(bob.post(`${request.path}/reject`, { comment: ' ' })).rejects.toMatchObject({ status: 422 });
});

test('a rejection is mailed to the requester', async ({ server, alice, bob, request }) => {
  await bob.post(`${request.path}/reject`, { comment: 'Inventory day' });
  expect(await server.listMail(alice)).toMatchObject([{ subject: 'Bob Petit rejected your request: Leave' }]);
});

test('of a concurrent approval and withdrawal, one gets 409', async ({ alice, bob, request }) => {
  const answers = await Promise.all([
    bob.send('POST', `${request.path}/approve`),
    alice.send('POST', `${request.path}/withdraw`),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('an unrelated colleague learns nothing of the request', async ({ firm, bob, request }) => {
  const carol = await firm.addMember('Carol');
  const socket = await carol.openSocket();
  await bob.post(`${request.path}/approve`);
  await expect(carol.get(request.path)).rejects.toMatchObject({ status: 404 });
  expect(await listRequestIds(carol, firm, 'view=all')).toEqual([]);
  expect(await socket.listEvents('request.updated')).toEqual([]);
});

test('a decision moves the request from "Pending me" to "Done"', async ({ firm, bob, request }) => {
  expect(await listRequestIds(bob, firm, 'view=pending')).toEqual([request.id]);
  await bob.post(`${request.path}/approve`);
  expect(await listRequestIds(bob, firm, 'view=pending')).toEqual([]);
  expect(await listRequestIds(bob, firm, 'view=done')).toEqual([request.id]);
});

test('an own request is in "Done" only once finished', async ({ firm, alice, request }) => {
  expect(await listRequestIds(alice, firm, 'view=done')).toEqual([]);
  await alice.post(`${request.path}/withdraw`);
  expect(await listRequestIds(alice, firm, 'view=done')).toEqual([request.id]);
});

test('a list continues from its cursor', async ({ firm, bob, request, submitRequest }) => {
  await submitRequest(EXPENSE_INPUT);
  const { next } = await bob.get(`${firm.path}/requests?limit=1`);
  expect(await listRequestIds(bob, firm, `cursor=${next}`)).toEqual([request.id]);
});

test('an admin filters all requests by type', async ({ firm, request, submitRequest }) => {
  await submitRequest(EXPENSE_INPUT);
  expect(await listRequestIds(firm.admin, firm, 'type=leave')).toEqual([request.id]);
});
