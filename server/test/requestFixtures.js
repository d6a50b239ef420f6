import { test as baseTest } from './fixtures.js';

export const LEAVE_INPUT = {
  type: 'leave',
  start: '2027-03-09T09:00:00+01:00',
  end: '2027-03-09T18:00:00+01:00',
};
export const OVERTIME_INPUT = {
  type: 'overtime',
  start: '2027-03-02T18:00:00+01:00',
  end: '2027-03-02T20:00:00+01:00',
};
export const EXPENSE_INPUT = { type: 'expense', items: [{ category: 'travel', amountCents: 4250 }] };

/**
 * `submitRequest(input, requester)` submits, by default as Alice and with Bob as the approver, and resolves with
 * the request and its API `path`. `createApprovedRequest` also has Bob approve it.
 */
export const test = baseTest.extend({
  submitRequest: async ({ firm, alice, bob }, provide) =>
    provide(async (input, requester = alice) => {
      const request = await requester.post(`${firm.path}/requests`, {
        reason: 'Trip',
        approverIds: [bob.id],
        ...input,
      });
      return { ...request, path: `/requests/${request.id}` };
    }),
  createApprovedRequest: async ({ bob, submitRequest }, provide) =>
    provide(async (input, requester) => {
      const { path } = await submitRequest(input, requester);
      return { ...(await bob.post(`${path}/approve`)), path };
    }),
});

export async function listRequestIds(user, firm, queryString) {
  const { items } = await user.get(`${firm.path}/requests?${queryString}`);
  return items.map((request) => request.id);
}
