import { expect } from 'vitest';
import { LEAVE_INPUT, listRequestIds, test as baseTest } from '../../test/requestFixtures.js';

const test = baseTest.extend({
  carol: async ({ firm }, provide) => provide(await firm.addMember('Carol')),
  request: async ({ submitRequest }, provide) => provide(await submitRequest(LEAVE_INPUT)),
});

function reassignFirstStep(actor, request, approver) {
  return actor.post(`${request.path}/reassign`, { step: 1, approverId: approver.id, comment: 'Bob is away' });
}

test('a reassigned step waits for its new approver only', async ({ firm, bob, carol, request }) => {
  await reassignFirstStep(firm.admin, request, carol);
  expect(await listRequestIds(carol, firm, 'view=pending')).toEqual([request.id]);
  expect(await listRequestIds(bob, firm, 'view=pending')).toEqual([]);
});

test('the timeline keeps the reason of a reassignment', async ({ firm, carol, request }) => {
  const { log } = await reassignFirstStep(firm.admin, request, carol);
  expect(log).toMatchObject([
    { kind: 'reassigned', fromName: 'Bob Petit', toName: 'Carol', comment: 'Bob is away' },
  ]);
});

test('only an admin reassigns', async ({ bob, carol, request }) => {
  await expect(reassignFirstStep(bob, request, carol)).rejects.toMatchObject({ status: 403 });
});

test('a step cannot go to the requester', async ({ firm, alice, request }) => {
  await expect(reassignFirstStep(firm.admin, request, alice)).rejects.toMatchObject({ code: 'selfApproval' });
});

test('a decided step cannot be reassigned', async ({ firm, bob, carol, request }) => {
  await bob.post(`${request.path}/approve`);
  await expect(reassignFirstStep(firm.admin, request, carol)).rejects.toMatchObject({ status: 409 });
});

test("repeating an approval does not decide the same approver's next step", async ({
  firm,
  bob,
  carol,
  submitRequest,
}) => {
  const request = await submitRequest({ ...LEAVE_INPUT, approverIds: [bob.id, carol.id] });
  await reassignFirstStep(firm.admin, request, carol);
  await carol.post(`${request.path}/approve`, { step: 1 });
  await expect(carol.post(`${request.path}/approve`, { step: 1 })).rejects.toMatchObject({ status: 409 });
});

test("a leaver's waiting step is handed over", async ({ firm, bob, carol, request }) => {
  await bob.post(`${firm.path}/leave`);
  const handoverPath = `${firm.path}/members/${bob.id}/handover`;
  const [{ kind, id }] = (await firm.admin.get(handoverPath)).items;
  await firm.admin.post(handoverPath, { kind, id, toUserId: carol.id, reason: 'Bob left' });
  expect(await listRequestIds(carol, firm, 'view=pending')).toEqual([request.id]);
});

test('a hand-over to the requester is refused on its own field', async ({ firm, alice, bob, request }) => {
  const input = { kind: 'request', id: request.id, toUserId: alice.id, reason: 'Bob is away' };
  await expect(firm.admin.post(`${firm.path}/members/${bob.id}/handover`, input)).rejects.toMatchObject({
    fields: { toUserId: expect.any(String) },
  });
});
