import { describe, expect } from 'vitest';
import { test } from '../../test/attendanceFixtures.js';

async function listAbsenceDates(firm, user) {
  const { items } = await firm.admin.get(
    `${firm.path}/attendance/days?month=2027-03&figure=absentDays&userId=${user.id}`,
  );
  return items.map(({ date }) => date.slice(5));
}

test('the Lyon March sheet', async ({ attendance, alice }) => {
  await attendance.recordLyonMarch(alice);
  const { people } = await attendance.getSheet();
  expect(people.find(({ userId }) => userId === alice.id).figures).toMatchObject({
    workingDays: 22,
    presentDays: 18.5,
    leaveDays: 2.5,
    absentDays: 1,
    lateCount: 2,
    lateMin: 14,
    earlyCount: 0,
    missingCount: 0,
    overtimeHours: 3.5,
  });
  expect((await attendance.getSheet('2027-04')).figures.leaveDays).toBe(1.5);
});

test('the sheet totals each date over everyone', async ({ attendance, alice, bob }) => {
  await attendance.addApprovedRequest(bob, { type: 'leave', start: '03-01 09:00', end: '03-01 13:30' });
  await attendance.punchAt(alice, '03-01 09:00');
  await attendance.setTime('03-02 09:00');
  const [firstDate] = (await attendance.getSheet()).dates;
  expect(firstDate).toEqual({
    date: '2027-03-01',
    workingDays: 3,
    presentDays: 1,
    leaveDays: 0.5,
    absentDays: 1.5,
  });
});

test('the days behind a figure are paged by date and name', async ({ attendance, firm, alice, bob }) => {
  await attendance.punchAt(bob, '03-01 09:05');
  await attendance.punchAt(alice, '03-01 09:06');
  await attendance.punchAt(alice, '03-02 09:07');
  const path = `${firm.path}/attendance/days?month=2027-03&figure=lateCount&limit=2`;
  const firstPage = await firm.admin.get(path);
  const lastPage = await firm.admin.get(`${path}&cursor=${firstPage.next}`);
  expect([...firstPage.items, ...lastPage.items].map(({ figures }) => figures.lateMin)).toEqual([6, 5, 7]);
  expect(lastPage.next).toBeNull();
});

test('the pages of the export hold the people and figures of the sheet', async ({
  attendance,
  firm,
  alice,
  bob,
}) => {
  await attendance.punchAt(alice, '03-01 09:06');
  await attendance.punchAt(bob, '03-02 09:00');
  const path = `${firm.path}/attendance/export?month=2027-03&limit=2`;
  const firstPage = await firm.admin.get(path);
  const lastPage = await firm.admin.get(`${path}&cursor=${firstPage.next}`);
  const mapFigures = (people) => Object.fromEntries(people.map(({ name, figures }) => [name, figures]));
  expect(mapFigures([...firstPage.items, ...lastPage.items])).toEqual(
    mapFigures((await attendance.getSheet()).people),
  );
});

describe('a day is no absence', () => {
  test("before the enterprise's first punch", async ({ attendance, firm, alice, bob }) => {
    await attendance.punchAt(bob, '03-02 21:00');
    await attendance.setTime('03-04 10:00');
    expect(await listAbsenceDates(firm, alice)).toEqual(['03-03']);
  });

  test('until its work day is over', async ({ attendance, firm, alice, bob }) => {
    await attendance.punchAt(bob, '03-01 09:00');
    await attendance.setTime('03-03 01:29');
    expect(await listAbsenceDates(firm, alice)).toEqual(['03-01']);
  });

  test('before the person joined', async ({ attendance, firm, bob }) => {
    await attendance.punchAt(bob, '03-01 09:00');
    await attendance.setTime('03-03 15:00');
    const newcomer = await firm.addMember('Nina Nouveau');
    await attendance.setTime('03-05 10:00');
    expect(await listAbsenceDates(firm, newcomer)).toEqual(['03-04']);
  });

  test('between leaving and joining again', async ({ attendance, firm, alice, bob }) => {
    await attendance.punchAt(bob, '03-01 09:00');
    await attendance.setTime('03-02 10:00');
    await alice.post(`${firm.path}/leave`);
    await attendance.setTime('03-05 08:00');
    await alice.post('/enterprises/join', { inviteCode: (await firm.admin.get(firm.path)).inviteCode });
    await attendance.setTime('03-08 10:00');
    expect(await listAbsenceDates(firm, alice)).toEqual(['03-01', '03-05']);
  });

  test("because of a colleague's backdated correction", async ({ attendance, firm, alice, bob }) => {
    await attendance.setTime('03-05 10:00');
    await attendance.addApprovedRequest(bob, { type: 'correction', subtype: 'in', start: '03-02 09:00' });
    expect(await listAbsenceDates(firm, alice)).toEqual([]);
  });
});

describe('a forgotten out-punch', () => {
  const CORRECTION = { type: 'correction', subtype: 'out', start: '03-01 18:00' };

  test.beforeEach(async ({ attendance, alice }) => {
    await attendance.punchAt(alice, '03-01 09:00');
    await attendance.setTime('03-02 08:00');
  });

  test('is a missing punch with no time worked', async ({ attendance, alice }) => {
    const expectedDay = { status: 'missing', missingKind: 'out', figures: { presentDays: 1, workedMin: 0 } };
    expect(await attendance.getDay(alice, '03-01')).toMatchObject(expectedDay);
  });

  test('stays missing while its correction is pending', async ({ attendance, alice }) => {
    const { id } = await attendance.submitRequest(alice, CORRECTION);
    expect(await attendance.getDay(alice, '03-01')).toMatchObject({
      status: 'missing',
      pendingCorrections: [{ id }],
    });
  });

  test('counts once its correction is approved', async ({ attendance, alice }) => {
    await attendance.addApprovedRequest(alice, CORRECTION);
    expect((await attendance.getSheet()).figures).toMatchObject({ missingCount: 0, workedMin: 540 });
  });
});

describe('a leaver', () => {
  test.beforeEach(async ({ attendance, firm, alice }) => {
    await attendance.addApprovedRequest(alice, { type: 'leave', start: '03-05 09:00', end: '03-12 18:00' });
    await attendance.setTime('03-05 19:00');
    await alice.post(`${firm.path}/leave`);
  });

  test('is on the sheet with the days up to leaving', async ({ attendance, alice }) => {
    const person = (await attendance.getSheet()).people.find(({ userId }) => userId === alice.id);
    expect(person).toMatchObject({
      name: 'Alice Moreau',
      hasLeft: true,
      figures: { workingDays: 5, leaveDays: 1 },
    });
  });

  test("is not on the next month's sheet", async ({ attendance }) => {
    expect((await attendance.getSheet('2027-04')).people.map(({ name }) => name)).toEqual(['Ada Admin']);
  });
});

describe('access', () => {
  test.for(['board', 'sheet?month=2027-03', 'export?month=2027-03'])(
    '%s is for admins only',
    async (view, { firm, alice, outsider }) => {
      await expect(alice.get(`${firm.path}/attendance/${view}`)).rejects.toMatchObject({ status: 403 });
      await expect(outsider.get(`${firm.path}/attendance/${view}`)).rejects.toMatchObject({ status: 404 });
    },
  );

  test.for([
    'punches?limit=1',
    'attendance/month?month=2027-03',
    'attendance/days?month=2027-03&figure=lateMin',
  ])("a colleague's %s is not found", async (path, { firm, alice, bob }) => {
    await expect(alice.get(`${firm.path}/${path}&userId=${bob.id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('a member gets only their own days behind a figure', async ({ attendance, firm, alice, bob }) => {
    await attendance.punchAt(bob, '03-01 09:30');
    expect((await alice.get(`${firm.path}/attendance/days?month=2027-03&figure=lateMin`)).items).toEqual([]);
  });

  test('the month of someone who was never a member is not found', async ({ attendance, outsider }) => {
    await expect(attendance.getMonth(outsider)).rejects.toMatchObject({ status: 404 });
  });
});

test.for(['2027-13', '2027-3', '0001-01'])('the month %s is refused', async (month, { attendance }) => {
  await expect(attendance.getSheet(month)).rejects.toMatchObject({
    fields: { month: 'Enter a month as YYYY-MM.' },
  });
});
