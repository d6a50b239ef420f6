import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';

test('the creator is the admin of an enterprise with default hours and no geofence', async ({ server }) => {
  const user = await server.createUser('Una');
  expect(await user.post('/enterprises', { name: ' Test Co ', industry: 'Retail' })).toMatchObject({
    name: 'Test Co',
    role: 'admin',
    workStart: '09:00',
    workEnd: '18:00',
    geofence: null,
    inviteCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
  });
});

test('an invite code is accepted in lower case with spaces', async ({ firm, outsider }) => {
  const { inviteCode } = await firm.admin.get(firm.path);
  const typedCode = [...inviteCode.toLowerCase()].join(' ');
  expect(await outsider.post('/enterprises/join', { inviteCode: typedCode })).toMatchObject({
    id: firm.id,
    role: 'member',
  });
});

test('only admins see the invite code', async ({ firm, alice }) => {
  expect(await alice.get(firm.path)).not.toHaveProperty('inviteCode');
});

test('a replaced invite code no longer works', async ({ firm, outsider }) => {
  const { inviteCode } = await firm.admin.get(firm.path);
  await firm.admin.post(`${firm.path}/invite-code`);
  await expect(outsider.post('/enterprises/join', { inviteCode })).rejects.toMatchObject({ status: 422 });
});

test('wrong invite codes are throttled', async ({ outsider }) => {
  const guessCode = () => outsider.post('/enterprises/join', { inviteCode: '000000' });
  await Promise.allSettled(Array.from({ length: 10 }, guessCode));
  await expect(guessCode()).rejects.toMatchObject({ status: 429 });
});

test('a member may not change the enterprise', async ({ firm, alice }) => {
  await expect(alice.patch(firm.path, { workStart: '10:00' })).rejects.toMatchObject({ status: 403 });
});

test('an outsider cannot see the enterprise', async ({ firm, outsider }) => {
  await expect(outsider.get(firm.path)).rejects.toMatchObject({ status: 404 });
});

test('the only admin cannot leave', async ({ firm }) => {
  await expect(firm.admin.post(`${firm.path}/leave`)).rejects.toMatchObject({
    status: 409,
    code: 'onlyAdmin',
  });
});

test('member search ignores accents', async ({ firm }) => {
  await firm.addMember('Hélène Dubois');
  const { items } = await firm.admin.get(`${firm.path}/members?q=helene`);
  expect(items.map(({ name }) => name)).toEqual(['Hélène Dubois']);
});
