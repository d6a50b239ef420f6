import { DAY_MS } from '@daybench/rules/time';
import { describe, expect } from 'vitest';
import { runAdminCommand } from '../../test/adminCommand.js';
import { test } from '../../test/fixtures.js';

const getMemberPath = (firm, user) => `${firm.path}/members/${user.id}`;

test.for([
  ['demotion', (firm) => firm.admin.patch(getMemberPath(firm, firm.admin), { role: 'member' })],
  ['removal', (firm) => firm.admin.delete(getMemberPath(firm, firm.admin))],
  ['account deletion', (firm) => firm.admin.delete('/me')],
])('the only-admin rule covers %s', async ([, sendCall], { firm }) => {
  await expect(sendCall(firm)).rejects.toMatchObject({ status: 409, code: 'onlyAdmin' });
});

test('colleagues see that someone is away, but not why', async ({ firm, alice, bob }) => {
  const period = { start: '2027-03-01T08:00:00Z', end: '2027-03-01T11:00:00Z' };
  const leave = { type: 'leave', subtype: 'sick', ...period, reason: 'Flu', approverIds: [firm.admin.id] };
  await firm.admin.post(`/requests/${(await alice.post(`${firm.path}/requests`, leave)).id}/approve`);
  const card = await bob.get(getMemberPath(firm, alice));
  expect(card.absence).toBe('firstHalf');
  expect(JSON.stringify(card)).not.toMatch(/sick|Flu/);
});

describe('removal', () => {
  test('replaces the invite code', async ({ firm, alice }) => {
    const { inviteCode } = await firm.admin.get(firm.path);
    await firm.admin.delete(getMemberPath(firm, alice));
    await expect(alice.post('/enterprises/join', { inviteCode })).rejects.toMatchObject({ status: 422 });
  });

  test('keeps the name, but not the address', async ({ firm, alice }) => {
    await firm.admin.delete(getMemberPath(firm, alice));
    expect((await firm.admin.get(`${firm.path}/former-members`)).items).toMatchObject([
      { name: 'Alice Moreau', email: null },
    ]);
  });
});

describe('readmission', () => {
  test('restores the title, but not the admin role', async ({ firm, alice }) => {
    await firm.admin.patch(getMemberPath(firm, alice), { role: 'admin', title: 'Lead' });
    await alice.post(`${firm.path}/leave`);
    await firm.admin.post(`${getMemberPath(firm, alice)}/readmit`);
    expect(await alice.get(firm.path)).toMatchObject({ role: 'member', title: 'Lead' });
  });

  test('keeps the earlier period of membership', async ({ server, firm, alice }) => {
    await alice.post(`${firm.path}/leave`);
    await server.advanceTime(DAY_MS);
    await firm.admin.post(`${getMemberPath(firm, alice)}/readmit`);
    expect(server.context.services.members.findMemberHistory(firm.id, alice.id)).toMatchObject({
      periods: [
        { leftAt: '2027-03-01T07:55:00.000Z' },
        { joinedAt: '2027-03-02T07:55:00.000Z', leftAt: null },
      ],
    });
  });

  test('does not add someone who was never a member', async ({ firm, outsider }) => {
    await expect(firm.admin.post(`${getMemberPath(firm, outsider)}/readmit`)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('does not revive a deleted account', async ({ firm, alice }) => {
    await alice.delete('/me');
    await expect(firm.admin.post(`${getMemberPath(firm, alice)}/readmit`)).rejects.toMatchObject({
      code: 'accountDeleted',
    });
  });
});

describe('closing an enterprise', () => {
  test('is refused while it has other members', async ({ firm }) => {
    await firm.addMember('Alice Moreau');
    await expect(firm.admin.delete(firm.path)).rejects.toMatchObject({
      status: 409,
      code: 'enterpriseHasMembers',
    });
  });

  test('leaves no way to join', async ({ firm, outsider }) => {
    const { inviteCode } = await firm.admin.get(firm.path);
    await firm.admin.post(`${firm.path}/invitations`, { identifier: outsider.email });
    await firm.admin.delete(firm.path);
    expect((await outsider.get('/me/invitations')).items).toEqual([]);
    await expect(outsider.post('/enterprises/join', { inviteCode })).rejects.toMatchObject({ status: 422 });
  });
});

describe("the operator's commands", () => {
  test('promote makes an admin, by invite code', async ({ server, firm, alice }) => {
    const { inviteCode } = await firm.admin.get(firm.path);
    await runAdminCommand(server, ['promote', inviteCode.toLowerCase(), alice.email]);
    expect((await alice.get(firm.path)).role).toBe('admin');
  });

  test('promote refuses an address without an account', async ({ server, firm }) => {
    expect(await runAdminCommand(server, ['promote', firm.id, 'typo@example.com'])).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('No account has the identifier typo@example.com'),
    });
  });

  test('enterprises lists each one with its admins', async ({ server, firm }) => {
    const { inviteCode } = await firm.admin.get(firm.path);
    const { output } = await runAdminCommand(server, ['enterprises']);
    expect(output).toContain([firm.id, inviteCode, 1, 'Lyon Co', firm.admin.email].join('\t'));
  });
});
