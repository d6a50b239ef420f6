import { describe, expect } from 'vitest';
import { createAttendanceDriver } from '../../test/attendanceDriver.js';
import { test } from '../../test/attendanceFixtures.js';

const FIELD_PUNCH = { lat: 46, lng: 5, note: 'Client visit' };

describe('lateness', () => {
  test.for([
    ['08:55:00', 0],
    ['09:00:00', 0],
    ['09:00:00.900', 0],
    ['09:00:01', 1],
    ['09:12:30', 13],
  ])('an in-punch at %s is %i minutes late', async ([time, lateMin], { attendance, alice }) => {
    expect(await attendance.punchAt(alice, `03-01 ${time}`)).toMatchObject({ kind: 'in', lateMin });
  });

  test.for([
    ['17:59:59', 1],
    ['18:00:00', 0],
  ])('an out-punch at %s is %i minutes early', async ([time, earlyMin], { attendance, alice }) => {
    expect(await attendance.punchAt(alice, `03-01 ${time}`, { kind: 'out' })).toMatchObject({ earlyMin });
  });

  test.for([
    ['2027-03-26T07:30:00Z', 0],
    ['2027-03-30T07:30:00Z', 30],
  ])(
    'around the change to summer time, %s is %i minutes late',
    async ([instant, lateMin], { server, firm, alice }) => {
      await server.setTime(instant);
      expect(await alice.post(`${firm.path}/punches`, FIELD_PUNCH)).toMatchObject({ lateMin });
    },
  );

  test('afternoon leave approved the next day clears an early out-punch', async ({ attendance, alice }) => {
    await attendance.punchAt(alice, '03-02 09:00');
    await attendance.punchAt(alice, '03-02 13:30');
    await attendance.setTime('03-03 10:00');
    await attendance.addApprovedRequest(alice, { type: 'leave', start: '03-02 13:30', end: '03-02 18:00' });
    expect(await attendance.getDay(alice, '03-02')).toMatchObject({
      status: 'present',
      figures: { earlyMin: 0 },
    });
  });

  test('morning leave moves the expected start', async ({ attendance, alice }) => {
    await attendance.addApprovedRequest(alice, { type: 'leave', start: '03-02 09:00', end: '03-02 13:30' });
    expect(await attendance.punchAt(alice, '03-02 13:35')).toMatchObject({ lateMin: 5 });
  });
});

describe('time worked', () => {
  test.for([
    [555, {}],
    [495, { breakStart: '12:30', breakEnd: '13:30' }],
  ])(
    'the first in and the last out give %i minutes with %o',
    async ([workedMin, hours], { attendance, firm, alice }) => {
      await firm.admin.patch(firm.path, hours);
      for (const [time, kind] of Object.entries({
        '08:50': 'in',
        '12:00': 'out',
        '13:40': 'in',
        '18:05': 'out',
      })) {
        await attendance.punchAt(alice, `03-02 ${time}`, { kind });
      }
      expect((await attendance.getDay(alice, '03-02')).figures).toMatchObject({
        workedMin,
        lateMin: 0,
        earlyMin: 0,
      });
    },
  );

  test('an out-punch before the first in-punch does not count', async ({ attendance, alice }) => {
    await attendance.punchAt(alice, '03-02 08:55', { kind: 'out' });
    await attendance.punchAt(alice, '03-02 08:56', { kind: 'in' });
    expect(await attendance.getDay(alice, '03-02')).toMatchObject({ outAt: null, figures: { earlyMin: 0 } });
  });
});

describe('work days', () => {
  test('a Saturday punch is an on-time in-punch of its own rest day', async ({ attendance, alice }) => {
    await attendance.punchAt(alice, '03-05 09:00');
    await attendance.punchAt(alice, '03-05 18:00');
    const friday = await attendance.getDay(alice, '03-05');
    const punch = await attendance.punchAt(alice, '03-06 08:55');
    expect(punch).toMatchObject({ kind: 'in', lateMin: 0, workDay: '2027-03-06', isRestDay: true });
    expect(await attendance.getDay(alice, '03-05')).toEqual(friday);
  });

  test('the first punch after the shift has ended defaults to out', async ({ attendance, alice }) => {
    expect(await attendance.punchAt(alice, '03-01 18:10')).toMatchObject({ kind: 'out' });
  });

  test.for([
    ['03-02 01:29:59', '2027-03-01'],
    ['03-02 01:30:00', '2027-03-02'],
  ])('a punch at %s belongs to %s', async ([time, workDay], { attendance, alice }) => {
    expect(await attendance.punchAt(alice, time)).toMatchObject({ workDay });
  });

  test('in Shanghai, 23:40 UTC on 8 March belongs to 9 March', async ({ server }) => {
    const firm = await server.createFirm({ timeZone: 'Asia/Shanghai' });
    await server.setTime('2027-03-08T23:40:00Z');
    expect(await firm.admin.post(`${firm.path}/punches`, FIELD_PUNCH)).toMatchObject({
      workDay: '2027-03-09',
    });
  });

  test('a night shift counts wholly in the month in which it starts', async ({ server }) => {
    const firm = await server.createFirm({ timeZone: 'Asia/Shanghai' });
    const attendance = createAttendanceDriver(server, firm, 'Asia/Shanghai');
    await attendance.setTime('03-15 10:00');
    await firm.admin.patch(firm.path, { workStart: '22:00', workEnd: '06:00' });
    await attendance.punchAt(firm.admin, '03-31 21:55');
    expect(await attendance.punchAt(firm.admin, '04-01 06:05')).toMatchObject({
      kind: 'out',
      workDay: '2027-03-31',
    });
    expect((await attendance.getSheet('2027-03')).figures.workedMin).toBe(490);
    expect((await attendance.getSheet('2027-04')).figures.workedMin).toBe(0);
  });
});

describe('the geofence', () => {
  test.for([
    [45.7617, 189, true],
    [45.7619, 211, false],
  ])(
    'latitude %d is %i m away, and inFence is %s',
    async ([lat, distanceM, inFence], { attendance, alice }) => {
      expect(await attendance.punchAt(alice, '03-01 09:00', { lat, note: 'Here' })).toMatchObject({
        distanceM,
        inFence,
      });
    },
  );

  test('a punch outside it needs a note', async ({ attendance, alice }) => {
    const punch = attendance.punchAt(alice, '03-01 09:00', { ...FIELD_PUNCH, note: ' ' });
    await expect(punch).rejects.toMatchObject({ status: 422, code: 'fieldNoteRequired' });
  });

  test('without one, a punch needs no note and has inFence false', async ({ attendance, firm, alice }) => {
    await firm.admin.patch(firm.path, { geofence: null });
    expect(await attendance.punchAt(alice, '03-01 09:00')).toMatchObject({ inFence: false, isField: false });
  });

  test('moving it leaves earlier punches unchanged', async ({ attendance, firm, alice }) => {
    const punch = await attendance.punchAt(alice, '03-01 09:00');
    await firm.admin.patch(firm.path, { geofence: { lat: 48, lng: 2, radiusM: 100 } });
    expect((await alice.get(`${firm.path}/punches`)).items).toEqual([punch]);
  });

  test('an admin sees the coordinates of field punches only', async ({ attendance, firm, alice }) => {
    await attendance.punchAt(alice, '03-01 09:00');
    await attendance.punchAt(alice, '03-01 18:00', FIELD_PUNCH);
    expect((await firm.admin.get(`${firm.path}/punches`)).items.map(({ lat }) => lat)).toEqual([46, null]);
    expect((await attendance.getDay(alice, '03-01')).punches.map(({ lat }) => lat)).toEqual([null, 46]);
  });
});

describe('clientId', () => {
  test('a retry from another position answers with the first punch', async ({ attendance, firm, alice }) => {
    const punch = await attendance.punchAt(alice, '03-01 08:59', { clientId: 'attempt' });
    expect(await attendance.punchAt(alice, '03-01 09:02', { clientId: 'attempt', lat: 45.7601 })).toEqual(
      punch,
    );
    expect((await alice.get(`${firm.path}/punches`)).items).toHaveLength(1);
  });

  test('it is scoped to one member', async ({ attendance, alice, bob }) => {
    await attendance.punchAt(alice, '03-01 08:59', { clientId: 'attempt' });
    expect(await attendance.punchAt(bob, '03-01 08:59', { clientId: 'attempt' })).toMatchObject({
      userId: bob.id,
    });
  });
});

test('punch.new reaches the member and admins only', async ({ attendance, firm, alice, bob }) => {
  const sockets = await Promise.all([alice, firm.admin, bob].map((user) => user.openSocket()));
  await attendance.punchAt(alice, '03-01 08:55:10');
  const events = await Promise.all(sockets.map((socket) => socket.listEvents('punch.new')));
  expect(events.map(({ length }) => length)).toEqual([1, 1, 0]);
});
