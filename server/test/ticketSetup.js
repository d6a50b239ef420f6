export const QUOTE_CENTS = 12_000;
export const TICKET_INPUT = {
  device: 'Office printer',
  problem: 'Jams on every page',
  mode: 'onsite',
  address: '12 rue Mercière, Lyon',
};

/** Creates the provider, with a default credit limit of 1,000.00. Returns its firm, with `addAgent(name)`. */
export async function setUpProvider(server) {
  const firm = await server.createFirm({ name: 'Rhône IT', adminName: 'Sophie Laurent' });
  await server.context.write(() => server.context.services.enterprises.markAsProvider(firm.id));
  await firm.admin.patch('/provider', { defaultCreditLimitCents: 100_000 });

  async function addAgent(name) {
    const agent = await firm.addMember(name);
    await firm.admin.patch(`${firm.path}/members/${agent.id}`, { role: 'agent' });
    return agent;
  }
  return { ...firm, addAgent };
}

/** Returns `createTicket(status, input)`, which takes a new ticket to `status` and resolves with its path. */
export function createTicketDriver({ firm, requester, agent }) {
  const steps = [
    [agent, 'quote', { quoteCents: QUOTE_CENTS }],
    [requester, 'pay', { quoteCents: QUOTE_CENTS }],
    [agent, 'start'],
    [agent, 'finish'],
    [requester, 'dispute', { reason: 'It still jams' }],
    [requester, 'confirm'],
  ];

  return async function createTicket(status = 'open', input = {}) {
    let ticket = await requester.post(`${firm.path}/tickets`, { ...TICKET_INPUT, ...input });
    const path = `/tickets/${ticket.id}`;
    for (const [user, action, body] of steps) {
      if (ticket.status === status) break;
      ticket = await user.post(`${path}/${action}`, body);
    }
    return path;
  };
}
