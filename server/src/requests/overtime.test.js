import { expect } from 'vitest';
import { OVERTIME_INPUT, test } from '../../test/requestFixtures.js';

function listMarchOvertime(server, firm) {
  return server.context.services.overtime.listApprovedOvertime({
    enterpriseId: firm.id,
    firstDate: '2027-03-01',
    lastDate: '2027-03-31',
  });
}

test('01:00 to 04:00 on the Sunday that clocks go forward is 2 hours on a rest day', async ({
  submitRequest,
}) => {
  const input = { type: 'overtime', start: '2027-03-28T01:00:00+01:00', end: '2027-03-28T04:00:00+02:00' };
  expect(await submitRequest(input)).toMatchObject({ hours: 2, subtype: 'restDay' });
});

test('overtime that overlaps pending overtime is refused', async ({ submitRequest }) => {
  await submitRequest(OVERTIME_INPUT);
  const input = { type: 'overtime', start: '2027-03-01T19:00:00+01:00', end: '2027-03-02T18:01:00+01:00' };
  await expect(submitRequest(input)).rejects.toMatchObject({ status: 422, code: 'overtimeOverlaps' });
});

test('overtime may start when other overtime ends', async ({ submitRequest }) => {
  await submitRequest(OVERTIME_INPUT);
  const input = { type: 'overtime', start: OVERTIME_INPUT.end, end: '2027-03-02T21:00:00+01:00' };
  expect(await submitRequest(input)).toMatchObject({ status: 'pending', hours: 1 });
});

test('approved overtime is listed on its work day with its approvers', async ({
  server,
  firm,
  createApprovedRequest,
}) => {
  await createApprovedRequest(OVERTIME_INPUT);
  expect(listMarchOvertime(server, firm)).toMatchObject([
    { date: '2027-03-02', hours: 2, approverNames: ['Bob Petit'] },
  ]);
});

test('totals drop voided overtime', async ({ server, firm, createApprovedRequest }) => {
  const { path } = await createApprovedRequest(OVERTIME_INPUT);
  await firm.admin.post(`${path}/void`, { comment: 'Entered twice' });
  expect(listMarchOvertime(server, firm)).toEqual([]);
});
