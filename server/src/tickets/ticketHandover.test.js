import { expect } from 'vitest';
import { test } from '../../test/ticketFixtures.js';
import { QUOTE_CENTS } from '../../test/ticketSetup.js';

async function handOverTicket({ admin, path }, leaver, successor) {
  await leaver.post(`${path}/leave`);
  const handoverPath = `${path}/members/${leaver.id}/handover`;
  const [{ kind, id }] = (await admin.get(handoverPath)).items;
  await admin.post(handoverPath, { kind, id, toUserId: successor.id, reason: 'Left the company' });
}

async function closeEnterprise({ admin, path }, lastMember) {
  await lastMember.post(`${path}/leave`);
  return admin.delete(path);
}

test("a leaver's ticket is handed to a colleague", async ({ firm, alice, bob, createTicket }) => {
  const path = await createTicket('paid');
  await handOverTicket(firm, alice, bob);
  expect(await bob.get(path)).toMatchObject({ requesterId: bob.id, viewerRoles: ['customer'] });
});

test("a leaving agent's ticket is handed to other staff", async ({ provider, agent, createTicket }) => {
  const path = await createTicket('paid');
  await handOverTicket(provider, agent, provider.admin);
  expect(await provider.admin.post(`${path}/start`)).toMatchObject({ status: 'in_service' });
});

test("an agent's ticket cannot be handed to a plain member", async ({ provider, agent, createTicket }) => {
  await createTicket('quoted');
  const clerk = await provider.addMember('Paul Clerk');
  await expect(handOverTicket(provider, agent, clerk)).rejects.toMatchObject({ code: 'notAnAgent' });
});

test("a demoted agent's ticket returns to the queue", async ({ provider, agent, createTicket }) => {
  const path = await createTicket('paid');
  await provider.admin.patch(`${provider.path}/members/${agent.id}`, { role: 'member' });
  expect(await provider.admin.get(path)).toMatchObject({ agentId: null, paymentStatus: 'held' });
});

test.for(['paid', 'closed'])(
  'a customer with a ticket %s on credit cannot close',
  async (status, { firm, alice, createTicket }) => {
    await createTicket(status);
    await expect(closeEnterprise(firm, alice)).rejects.toMatchObject({
      status: 409,
      code: 'moneyHeldOrOwed',
    });
  },
);

test("the provider cannot close while it holds a customer's money", async ({
  provider,
  agent,
  createTicket,
}) => {
  await createTicket('paid');
  await expect(closeEnterprise(provider, agent)).rejects.toMatchObject({
    status: 409,
    code: 'moneyHeldOrOwed',
  });
});

test('a settled customer closes, which cancels its unpaid tickets', async ({
  firm,
  alice,
  provider,
  createTicket,
}) => {
  await createTicket('closed');
  const unpaidPath = await createTicket('quoted');
  await provider.admin.post(`${firm.path}/account/transfers`, {
    amountCents: QUOTE_CENTS,
    reference: 'VIR 1',
  });
  await closeEnterprise(firm, alice);
  expect(await provider.admin.get(unpaidPath)).toMatchObject({ status: 'cancelled' });
});
