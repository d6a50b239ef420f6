import { expect } from 'vitest';
import { test } from '../../test/attendanceFixtures.js';

async function getBoardEntry(firm, user) {
  const { people } = await firm.admin.get(`${firm.path}/attendance/board`);
  return people.find(({ userId }) => userId === user.id);
}

test('the board counts each group', async ({ attendance, firm, alice, bob }) => {
  await attendance.addApprovedRequest(bob, { type: 'leave', start: '03-01 09:00', end: '03-01 18:00' });
  await attendance.punchAt(alice, '03-01 09:20', { lat: 46, note: 'Client visit' });
  const { counts } = await firm.admin.get(`${firm.path}/attendance/board`);
  expect(counts).toEqual({ in: 1, late: 1, field: 1, onLeave: 1, notIn: 1 });
});

test.for([
  ['10:00', ['onLeave']],
  ['14:00', ['onLeave', 'notIn']],
])('at %s, someone with morning leave is in %o', async ([time, groups], { attendance, firm, alice }) => {
  await attendance.addApprovedRequest(alice, { type: 'leave', start: '03-01 09:00', end: '03-01 13:30' });
  await attendance.setTime(`03-01 ${time}`);
  expect(await getBoardEntry(firm, alice)).toMatchObject({ groups });
});

test("a night shift that began yesterday is on today's board", async ({ attendance, firm, alice }) => {
  const hours = { workStart: '22:00', workEnd: '06:00', weekdays: [1] };
  await firm.admin.post(`${firm.path}/shifts`, { name: 'Nights', ...hours, memberIds: [alice.id] });
  await attendance.punchAt(alice, '03-01 21:55');
  await attendance.setTime('03-02 05:00');
  expect(await getBoardEntry(firm, alice)).toMatchObject({ date: '2027-03-01', groups: ['in'] });
});

test('nobody is awaited on a rest day', async ({ firm }) => {
  expect((await firm.admin.get(`${firm.path}/attendance/board?date=2027-03-06`)).counts.notIn).toBe(0);
});
