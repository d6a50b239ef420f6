import { expect } from 'vitest';
import { LEAVE_INPUT, test } from '../../test/requestFixtures.js';

const MORNING_INPUT = { ...LEAVE_INPUT, end: '2027-03-09T13:30:00+01:00' };
const AFTERNOON_INPUT = { ...LEAVE_INPUT, start: '2027-03-09T13:30:00+01:00' };

test('leave on a Saturday only is refused', async ({ submitRequest }) => {
  const input = { type: 'leave', start: '2027-03-06T09:00:00+01:00', end: '2027-03-06T18:00:00+01:00' };
  await expect(submitRequest(input)).rejects.toMatchObject({ status: 422, code: 'leaveHasNoWorkingTime' });
});

test('leave for all of a day refuses leave for its morning', async ({ submitRequest }) => {
  await submitRequest(LEAVE_INPUT);
  await expect(submitRequest(MORNING_INPUT)).rejects.toMatchObject({ code: 'leaveOverlaps' });
});

test('a sick morning and an annual afternoon are both kept', async ({ submitRequest }) => {
  await submitRequest({ ...MORNING_INPUT, subtype: 'sick' });
  expect(await submitRequest(AFTERNOON_INPUT)).toMatchObject({ subtype: 'annual', days: 0.5 });
});

test('leave is counted again when a date is marked off', async ({ firm, alice, createApprovedRequest }) => {
  const { path } = await createApprovedRequest({
    type: 'leave',
    start: '2027-03-26T13:30:00+01:00',
    end: '2027-04-02T13:30:00+02:00',
  });
  await firm.admin.put(`${firm.path}/calendar/2027-03-29`, { working: false });
  expect(await alice.get(path)).toMatchObject({ days: 4 });
});

test('voided leave keeps its timeline', async ({ firm, createApprovedRequest }) => {
  const { path } = await createApprovedRequest(LEAVE_INPUT);
  expect(await firm.admin.post(`${path}/void`, { comment: 'Came to work' })).toMatchObject({
    status: 'voided',
    steps: [{ decision: 'approved' }],
    log: [{ kind: 'voided', actorName: 'Ada Admin', comment: 'Came to work' }],
  });
});

test('voided leave frees its dates', async ({ firm, submitRequest, createApprovedRequest }) => {
  const { path } = await createApprovedRequest(LEAVE_INPUT);
  await firm.admin.post(`${path}/void`, { comment: 'Wrong type' });
  expect(await submitRequest(LEAVE_INPUT)).toMatchObject({ status: 'pending' });
});

test('only an admin voids', async ({ bob, createApprovedRequest }) => {
  const { path } = await createApprovedRequest(LEAVE_INPUT);
  await expect(bob.post(`${path}/void`, { comment: 'Mistake' })).rejects.toMatchObject({ status: 403 });
});

test('the approver sees who else is away, without type or reason', async ({
  firm,
  bob,
  submitRequest,
  createApprovedRequest,
}) => {
  const carol = await firm.addMember('Carol');
  await createApprovedRequest({ ...MORNING_INPUT, subtype: 'sick' }, carol);
  const { path } = await submitRequest(LEAVE_INPUT);
  expect((await bob.get(path)).absences).toEqual([
    {
      userId: carol.id,
      name: 'Carol',
      avatarUrl: null,
      status: 'approved',
      firstHalfDay: '2027-03-09/1',
      lastHalfDay: '2027-03-09/1',
    },
  ]);
});

test('pending leave that the approver may not see is not listed as away', async ({
  firm,
  bob,
  submitRequest,
}) => {
  await submitRequest({ ...LEAVE_INPUT, approverIds: [firm.admin.id] }, await firm.addMember('Carol'));
  const { path } = await submitRequest(LEAVE_INPUT);
  expect((await bob.get(path)).absences).toEqual([]);
});
