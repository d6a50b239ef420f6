import { TICKET_ACTIONS, ticketCreateSchema } from '@daybench/rules/tickets/ticketSchemas';
import { HOUR_MS, toEpochMs } from '@daybench/rules/time';
import { SAMPLE_TICKETS } from '../sampleTickets.js';

/** Returns the timed operations `{ at, run }` of one ticket. Its creation stores its id in `ticketIds`. */
function listTicketOperations({ services, firm, people, now, getInstant }, name, ticketIds) {
  const { workingDaysAgo, hoursAgo, requester, input, steps } = SAMPLE_TICKETS[name];
  const createdAt = workingDaysAgo
    ? toEpochMs(getInstant(-workingDaysAgo, '09:10'))
    : now - hoursAgo * HOUR_MS;

  function createTicket() {
    const deviceId = services.devices.findDeviceByName(firm.id, input.device)?.id;
    const body = ticketCreateSchema.parse({ ...input, deviceId });
    ticketIds[name] = services.tickets.createTicket(people[requester], firm.id, body).id;
  }

  function performStep(person, action, { agent, visitDayOffset = 0, ...stepInput } = {}) {
    const body = { ...stepInput, agentId: people[agent]?.id, start: getInstant(visitDayOffset, '14:00') };
    services.ticketActions.performAction(
      people[person],
      ticketIds[name],
      action,
      TICKET_ACTIONS[action].schema.parse(body),
    );
  }

  return [
    { at: createdAt, run: createTicket },
    ...steps.map(([hours, ...step]) => ({
      at: createdAt + hours * HOUR_MS,
      run: () => performStep(...step),
    })),
  ];
}

export async function addSampleData(sample) {
  const { services, firm, people, getInstant, writeAt } = sample;
  const ticketIds = {};
  const transfer = { amountCents: 100_000, reference: 'Bank transfer, prepayment' };
  const operations = [
    {
      at: toEpochMs(getInstant(-20, '10:30')),
      run: () => services.accounts.recordTransfer(people.sophie, firm.id, transfer),
    },
    ...Object.keys(SAMPLE_TICKETS).flatMap((name) => listTicketOperations(sample, name, ticketIds)),
  ];
  for (const { at, run } of operations.toSorted((first, second) => first.at - second.at))
    await writeAt(at, run);

  const getPath = (name) => `/tickets/${ticketIds[name]}`;
  return [
    { name: 'tickets-home', person: 'lucas', path: '/it', expectedText: 'Studio plotter' },
    { name: 'tickets-new', person: 'lucas', path: '/tickets/new?mode=onsite', expectedText: 'Service mode' },
    {
      name: 'tickets-quoted',
      person: 'lucas',
      path: getPath('workstation'),
      expectedText: 'Pay into escrow',
    },
    { name: 'tickets-finished', person: 'lucas', path: getPath('plotter'), expectedText: 'Confirm done' },
    { name: 'tickets-split', person: 'amina', path: getPath('mailbox'), expectedText: 'Partly refunded' },
    { name: 'tickets-in-service', person: 'mei', path: getPath('vpn'), expectedText: 'Remote session' },
    { name: 'tickets-disputed', person: 'sophie', path: getPath('scanner'), expectedText: 'Order rework' },
    { name: 'tickets-orders', person: 'camille', path: '/orders?view=all', expectedText: 'Work phone' },
    { name: 'tickets-account', person: 'camille', path: '/admin/account', expectedText: 'How to add funds' },
    { name: 'desk-home', person: 'sophie', path: '/it', expectedText: 'Ticket queue' },
    { name: 'desk-queue', person: 'sophie', path: '/desk?view=all', expectedText: 'Work phone' },
    { name: 'desk-metrics', person: 'sophie', path: '/desk/metrics', expectedText: 'Median time to quote' },
    { name: 'desk-customers', person: 'sophie', path: '/desk/customers', expectedText: firm.name },
    {
      name: 'desk-account',
      person: 'sophie',
      path: `/desk/customers/${firm.id}`,
      expectedText: 'Record transfer',
    },
    { name: 'desk-agents', person: 'sophie', path: '/desk/agents', expectedText: 'Karim Benali' },
    { name: 'desk-settings', person: 'sophie', path: '/desk/settings', expectedText: 'Default credit limit' },
  ];
}
