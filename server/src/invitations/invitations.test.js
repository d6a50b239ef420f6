import { DAY_MS } from '@daybench/rules/time';
import { describe, expect } from 'vitest';
import { test } from '../../test/fixtures.js';

const invite = (firm, identifier, details) =>
  firm.admin.post(`${firm.path}/invitations`, { identifier, ...details });

/** Invites `count` people through the service, and drops their mail from the outbox. */
function useUpMail({ context }, sender, enterpriseId, count) {
  const details = { name: null, phone: null, departmentId: null, title: null };
  const people = Array.from({ length: count }, (_, index) => ({
    ...details,
    email: `person${index}@example.fr`,
  }));
  return context.write(() => {
    context.services.invitations.addInvitations(sender, enterpriseId, people);
    context.database.exec('DELETE FROM mail_outbox');
  });
}

test('accepting gives the department and title of the invitation', async ({ firm, outsider }) => {
  const { id: departmentId } = await firm.admin.post(`${firm.path}/departments`, { name: 'Sales' });
  await invite(firm, outsider.email.toUpperCase(), { departmentId, title: 'Lead' });
  const { items } = await outsider.get('/me/invitations');
  expect(await outsider.post(`/invitations/${items[0].id}/accept`)).toMatchObject({
    id: firm.id,
    role: 'member',
    departmentId,
    title: 'Lead',
  });
});

test('joining by code takes up the invitation', async ({ firm, outsider }) => {
  await invite(firm, outsider.email);
  await outsider.post('/enterprises/join', { inviteCode: (await firm.admin.get(firm.path)).inviteCode });
  expect((await firm.admin.get(`${firm.path}/invitations`)).items).toEqual([]);
});

test("another person's invitation cannot be accepted", async ({ firm, outsider }) => {
  const { id } = await invite(firm, 'new@example.com');
  await expect(outsider.post(`/invitations/${id}/accept`)).rejects.toMatchObject({ status: 404 });
});

test('a revoked invitation cannot be accepted', async ({ firm, outsider }) => {
  const { id } = await invite(firm, outsider.email);
  await firm.admin.delete(`/invitations/${id}`);
  await expect(outsider.post(`/invitations/${id}/accept`)).rejects.toMatchObject({ status: 404 });
});

test('admins see that an invitation was declined', async ({ firm, outsider }) => {
  await outsider.post(`/invitations/${(await invite(firm, outsider.email)).id}/decline`);
  expect((await firm.admin.get(`${firm.path}/invitations`)).items).toMatchObject([{ status: 'declined' }]);
});

describe('invitation mail', () => {
  test('names the sender, the enterprise and the server', async ({ server, firm }) => {
    await invite(firm, 'new@example.com');
    expect(await server.listMail({ email: 'new@example.com' })).toMatchObject([
      {
        subject: 'Ada Admin invited you to join Lyon Co',
        text: expect.stringContaining(server.settings.publicUrl),
      },
    ]);
  });

  test('stops at 500 a day for an enterprise, whoever sends', async ({ server, firm, alice }) => {
    await useUpMail(server, alice, firm.id, 500);
    expect(await invite(firm, 'new@example.com')).toMatchObject({ status: 'pending', mailedAt: null });
  });

  test('stops at 500 a day for a sender, across enterprises', async ({ server, firm }) => {
    const otherFirm = await firm.admin.post('/enterprises', { name: 'Second Co', industry: 'Retail' });
    await useUpMail(server, firm.admin, otherFirm.id, 500);
    await invite(firm, 'new@example.com');
    expect(await server.listMail({ email: 'new@example.com' })).toEqual([]);
  });

  test('resumes after 24 hours', async ({ server, firm }) => {
    await useUpMail(server, firm.admin, firm.id, 500);
    await server.advanceTime(DAY_MS);
    expect((await invite(firm, 'new@example.com')).mailedAt).not.toBeNull();
  });

  test('reaches one address at most 3 times a day', async ({ firm }) => {
    const { id } = await invite(firm, 'new@example.com');
    const resend = () => firm.admin.post(`/invitations/${id}/resend`);
    await Promise.all([resend(), resend()]);
    await expect(resend()).rejects.toMatchObject({ status: 429, code: 'invitationMailLimit' });
  });
});
