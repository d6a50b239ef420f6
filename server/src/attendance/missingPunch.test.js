import { expect } from 'vitest';
import { test } from '../../test/attendanceFixtures.js';

const getMissingPunch = async (firm, user) => (await user.get(`${firm.path}/workbench`)).missingPunch;

test.for([
  ['03-01 23:00', null],
  ['03-02 08:00', { date: '2027-03-01', kind: 'out', at: '2027-03-01T17:00:00.000Z' }],
  ['03-08 08:00', { date: '2027-03-01', kind: 'out', at: '2027-03-01T17:00:00.000Z' }],
  ['03-09 08:00', null],
])('at %s, a lone in-punch of 1 March gives %j', async ([time, expected], { attendance, firm, alice }) => {
  await attendance.punchAt(alice, '03-01 09:00');
  await attendance.setTime(time);
  expect(await getMissingPunch(firm, alice)).toEqual(expected);
});

test('a day with both punches is not offered', async ({ attendance, firm, alice }) => {
  await attendance.punchAt(alice, '03-01 09:00');
  await attendance.punchAt(alice, '03-01 18:00');
  await attendance.setTime('03-02 08:00');
  expect(await getMissingPunch(firm, alice)).toBeNull();
});

test('a pending correction moves the offer to the day before', async ({ attendance, firm, alice }) => {
  await attendance.punchAt(alice, '03-01 18:30');
  await attendance.punchAt(alice, '03-02 09:00');
  await attendance.setTime('03-03 08:00');
  await attendance.submitRequest(alice, { type: 'correction', subtype: 'out', start: '03-02 18:00' });
  expect(await getMissingPunch(firm, alice)).toMatchObject({ date: '2027-03-01', kind: 'in' });
});

test('afternoon leave moves the suggested time to midday', async ({ attendance, firm, alice }) => {
  await attendance.punchAt(alice, '03-01 09:00');
  await attendance.addApprovedRequest(alice, { type: 'leave', start: '03-01 13:30', end: '03-01 18:00' });
  await attendance.setTime('03-02 08:00');
  expect((await getMissingPunch(firm, alice)).at).toBe(attendance.toInstant('03-01 13:30'));
});
