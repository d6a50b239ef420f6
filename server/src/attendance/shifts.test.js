import { describe, expect } from 'vitest';
import { test } from '../../test/attendanceFixtures.js';

const MORNINGS = {
  name: 'Mornings',
  workStart: '07:00',
  workEnd: '12:00',
  weekdays: [1, 2, 4],
  memberIds: [],
};

function createShift(firm, members) {
  return firm.admin.post(`${firm.path}/shifts`, { ...MORNINGS, memberIds: members.map(({ id }) => id) });
}

/** Lists the expected start of 1, 2 and 4 March as UTC times. Lyon is then one hour ahead. */
async function listExpectedStarts(attendance, user) {
  const { days } = await attendance.getMonth(user);
  return [days[0], days[1], days[3]].map(({ expected }) => expected?.start.slice(11, 16));
}

test('new standard hours apply from the day of the change', async ({ attendance, firm, alice }) => {
  await attendance.setTime('03-02 15:00');
  await firm.admin.patch(firm.path, { workStart: '10:00' });
  expect(await listExpectedStarts(attendance, alice)).toEqual(['08:00', '09:00', '09:00']);
});

describe('a shift', () => {
  test('applies to its members from the day of the assignment', async ({ attendance, firm, alice, bob }) => {
    await attendance.setTime('03-02 15:00');
    await createShift(firm, [alice]);
    expect(await listExpectedStarts(attendance, alice)).toEqual(['08:00', '06:00', '06:00']);
    expect(await listExpectedStarts(attendance, bob)).toEqual(['08:00', '08:00', '08:00']);
  });

  test('keeps its earlier hours for days before a change', async ({ attendance, firm, alice }) => {
    const shift = await createShift(firm, [alice]);
    await attendance.setTime('03-03 15:00');
    await firm.admin.put(`/shifts/${shift.id}`, { ...MORNINGS, workStart: '06:00', memberIds: [alice.id] });
    expect(await listExpectedStarts(attendance, alice)).toEqual(['06:00', '06:00', '05:00']);
  });

  test('still governs earlier days after its deletion', async ({ attendance, firm, alice }) => {
    const shift = await createShift(firm, [alice]);
    await attendance.setTime('03-03 15:00');
    await firm.admin.delete(`/shifts/${shift.id}`);
    expect(await listExpectedStarts(attendance, alice)).toEqual(['06:00', '06:00', '08:00']);
  });

  test('counts leave on its own weekdays only', async ({ attendance, firm, alice }) => {
    await createShift(firm, [alice]);
    await attendance.addApprovedRequest(alice, { type: 'leave', start: '03-08 00:00', end: '03-13 00:00' });
    expect((await attendance.getMonth(alice)).figures).toMatchObject({ workingDays: 14, leaveDays: 3 });
  });

  test('loses a member who is put on another', async ({ firm, alice, bob }) => {
    const shift = await createShift(firm, [alice, bob]);
    await firm.admin.post(`${firm.path}/shifts`, { ...MORNINGS, name: 'Other', memberIds: [alice.id] });
    expect((await bob.get(`/shifts/${shift.id}`)).members).toMatchObject([{ userId: bob.id }]);
  });

  test.for([
    ['name', { name: 'mornings' }],
    ['workEnd', { workEnd: '07:00' }],
    ['breakEnd', { breakStart: '11:30', breakEnd: '12:30' }],
    ['breakEnd', { breakStart: '10:00' }],
    ['weekdays', { weekdays: [] }],
    ['memberIds', { memberIds: ['unknown-user'] }],
  ])('is refused on %s for %o', async ([fieldName, changes], { firm }) => {
    await createShift(firm, []);
    const creation = firm.admin.post(`${firm.path}/shifts`, { ...MORNINGS, name: 'Other', ...changes });
    await expect(creation).rejects.toMatchObject({
      status: 422,
      fields: { [fieldName]: expect.any(String) },
    });
  });

  test('is hidden from another enterprise', async ({ firm, outsider }) => {
    const shift = await createShift(firm, []);
    await expect(outsider.get(`/shifts/${shift.id}`)).rejects.toMatchObject({ status: 404 });
  });
});

describe('an exempt member', () => {
  test('is never late', async ({ attendance, firm, alice }) => {
    await firm.admin.put(`${firm.path}/exempt-members`, { memberIds: [alice.id] });
    expect(await attendance.punchAt(alice, '03-01 11:00')).toMatchObject({ lateMin: 0 });
  });

  test('is absent only before the exemption', async ({ attendance, firm, alice, bob }) => {
    await attendance.punchAt(bob, '03-01 09:00');
    await attendance.setTime('03-03 10:00');
    await firm.admin.put(`${firm.path}/exempt-members`, { memberIds: [alice.id] });
    await attendance.setTime('03-20 10:00');
    expect((await attendance.getMonth(alice)).figures.absentDays).toBe(2);
  });
});

describe('the calendar', () => {
  test('a make-up Saturday is judged as a working day', async ({ attendance, firm, alice }) => {
    await firm.admin.put(`${firm.path}/calendar/2027-03-06`, { working: true });
    expect(await attendance.punchAt(alice, '03-06 09:10')).toMatchObject({ isRestDay: false, lateMin: 10 });
  });

  test('marking a past date off counts leave again', async ({ attendance, firm, alice }) => {
    await attendance.addApprovedRequest(alice, { type: 'leave', start: '03-02 09:00', end: '03-03 18:00' });
    await attendance.setTime('03-10 10:00');
    await firm.admin.put(`${firm.path}/calendar/2027-03-03`, { working: false });
    expect((await attendance.getMonth(alice)).figures.leaveDays).toBe(1);
  });

  test('removing a mark restores the usual weekdays', async ({ attendance, firm, alice }) => {
    await firm.admin.put(`${firm.path}/calendar/2027-03-03`, { working: false });
    await firm.admin.delete(`${firm.path}/calendar/2027-03-03`);
    expect(await attendance.getDay(alice, '03-03')).toMatchObject({ isRestDay: false });
  });
});

test('only an admin changes attendance rules', async ({ firm, alice }) => {
  const shift = await createShift(firm, []);
  const answers = await Promise.all([
    alice.send('POST', `${firm.path}/shifts`, MORNINGS),
    alice.send('PUT', `/shifts/${shift.id}`, MORNINGS),
    alice.send('DELETE', `/shifts/${shift.id}`),
    alice.send('PUT', `${firm.path}/exempt-members`, { memberIds: [alice.id] }),
    alice.send('PUT', `${firm.path}/calendar/2027-03-03`, { working: false }),
    alice.send('DELETE', `${firm.path}/calendar/2027-03-03`),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403, 403]);
});
