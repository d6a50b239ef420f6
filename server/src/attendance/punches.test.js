import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { OFFICE_POSITION } from '../../test/testServer.js';

test.for([
  ['08:55:00', 0],
  ['09:00:00.900', 0],
  ['09:00:01', 1],
  ['09:12:30', 13],
])('an in-punch at %s is %i minutes late', async ([time, lateMin], { server, firm, alice }) => {
  await server.setTime(`2027-03-01T${time}+01:00`);
  expect(await alice.post(`${firm.path}/punches`, OFFICE_POSITION)).toMatchObject({
    kind: 'in',
    lateMin,
    inFence: true,
  });
});

test('a punch outside the geofence needs a note', async ({ firm, alice }) => {
  const punch = alice.post(`${firm.path}/punches`, { lat: 45.7619, lng: 4.84, note: ' ' });
  await expect(punch).rejects.toMatchObject({ status: 422, code: 'fieldNoteRequired' });
});

test('an admin sees the coordinates of field punches only', async ({ firm, alice }) => {
  await alice.post(`${firm.path}/punches`, OFFICE_POSITION);
  await alice.post(`${firm.path}/punches`, { lat: 46, lng: 5, note: 'Client visit' });
  const { items } = await firm.admin.get(`${firm.path}/punches`);
  expect(items.map(({ lat }) => lat)).toEqual([46, null]);
});
