import { expect } from 'vitest';
import { test } from '../../test/requestFixtures.js';

const CORRECTION_INPUT = { type: 'correction', subtype: 'out', start: '2027-02-26T17:05:00.000Z' };

test('the final approval adds the punch', async ({ firm, alice, createApprovedRequest }) => {
  await createApprovedRequest(CORRECTION_INPUT);
  expect((await alice.get(`${firm.path}/punches`)).items).toMatchObject([
    { kind: 'out', at: CORRECTION_INPUT.start, workDay: '2027-02-26' },
  ]);
});

test('a rejection adds no punch', async ({ firm, alice, bob, submitRequest }) => {
  await bob.post(`${(await submitRequest(CORRECTION_INPUT)).path}/reject`, { comment: 'You left at noon' });
  expect((await alice.get(`${firm.path}/punches`)).items).toEqual([]);
});

test('a punch in the future is refused', async ({ submitRequest }) => {
  await expect(
    submitRequest({ ...CORRECTION_INPUT, start: '2027-03-01T18:00:00+01:00' }),
  ).rejects.toMatchObject({ code: 'correctionInFuture' });
});

test('the same punch cannot be requested twice', async ({ submitRequest }) => {
  await submitRequest(CORRECTION_INPUT);
  await expect(submitRequest(CORRECTION_INPUT)).rejects.toMatchObject({ code: 'correctionExists' });
});
