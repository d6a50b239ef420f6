import { expect } from 'vitest';
import { test as baseTest } from '../../test/fixtures.js';

const LEAVE_INPUT = {
  type: 'leave',
  start: '2027-03-09T09:00:00+01:00',
  end: '2027-03-09T18:00:00+01:00',
  reason: 'Trip',
};

const test = baseTest.extend({
  requestPath: async ({ firm, alice, bob }, provide) => {
    const { id } = await alice.post(`${firm.path}/requests`, {
      ...LEAVE_INPUT,
      approverIds: [bob.id, firm.admin.id],
    });
    await provide(`/requests/${id}`);
  },
});

test('the first approval moves the request to step 2', async ({ bob, requestPath }) => {
  expect(await bob.post(`${requestPath}/approve`)).toMatchObject({ status: 'pending', currentStep: 2 });
});

test('the final approval approves the request', async ({ firm, bob, requestPath }) => {
  await bob.post(`${requestPath}/approve`);
  expect(await firm.admin.post(`${requestPath}/approve`)).toMatchObject({ status: 'approved', days: 1 });
});

test('a later approver cannot decide early', async ({ firm, requestPath }) => {
  await expect(firm.admin.post(`${requestPath}/approve`)).rejects.toMatchObject({ status: 403 });
});

test('a rejection needs a reason', async ({ bob, requestPath }) => {
  await expect(bob.post(`${requestPath}/reject`, { comment: ' ' })).rejects.toMatchObject({ status: 422 });
});

test('of a concurrent approval and withdrawal, one gets 409', async ({ alice, bob, requestPath }) => {
  const answers = await Promise.all([
    bob.send('POST', `${requestPath}/approve`),
    alice.send('POST', `${requestPath}/withdraw`),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('an unrelated colleague cannot see the request', async ({ firm, requestPath }) => {
  const colleague = await firm.addMember('Carol');
  await expect(colleague.get(requestPath)).rejects.toMatchObject({ status: 404 });
});

test('nobody approves their own request', async ({ firm, alice }) => {
  const creation = alice.post(`${firm.path}/requests`, { ...LEAVE_INPUT, approverIds: [alice.id] });
  await expect(creation).rejects.toMatchObject({ status: 422, code: 'selfApproval' });
});
