import { expect } from 'vitest';
import { LEAVE_INPUT, test as baseTest } from '../../test/requestFixtures.js';

const test = baseTest.extend({
  request: async ({ submitRequest }, provide) =>
    provide(await submitRequest({ ...LEAVE_INPUT, subtype: 'sick' })),
});

test('the requester and the approver open the same chat, titled by name only', async ({
  alice,
  bob,
  request,
}) => {
  const { id } = await alice.post(`${request.path}/chat`);
  expect(await bob.post(`${request.path}/chat`)).toMatchObject({
    id,
    title: 'Alice Moreau',
    sourceType: 'request',
    sourceId: request.id,
  });
});

test('an admin who is not an approver cannot open the chat', async ({ firm, request }) => {
  await expect(firm.admin.post(`${request.path}/chat`)).rejects.toMatchObject({ status: 403 });
});

test("the chat's members follow a reassignment", async ({ firm, alice, request }) => {
  const { id } = await alice.post(`${request.path}/chat`);
  await firm.admin.post(`${request.path}/reassign`, { step: 1, approverId: firm.admin.id, comment: 'Away' });
  const { memberIds } = await alice.get(`/chats/${id}`);
  expect(new Set(memberIds)).toEqual(new Set([alice.id, firm.admin.id]));
});
