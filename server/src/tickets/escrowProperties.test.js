import { TICKET_ACTIONS, ticketCreateSchema } from '@daybench/rules/tickets/ticketSchemas';
import { listOpenTransitions } from '@daybench/rules/tickets/ticketTransitions';
import { DAY_MS, HOUR_MS, toIso } from '@daybench/rules/time';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { createInvariantChecker } from '../../test/escrowInvariants.js';
import { test } from '../../test/ticketFixtures.js';
import { TICKET_INPUT } from '../../test/ticketSetup.js';
import { ApiError } from '../platform/errors.js';

const SEED = 1;
const BATCH_COUNT = 750;
const ACTIONS = Object.keys(TICKET_ACTIONS);
const STATUS_ACTIONS = ['quote', 'pay', 'start', 'finish', 'dispute', 'offerSplit', 'acceptSplit'];
// Few enough that the commands of one batch often race for the same ticket.
const MIN_ACTIVE_TICKET_COUNT = 4;

/** A command holds indexes, which are resolved against the tickets and people that exist when it is sent. */
const commandArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 5, arbitrary: fc.constant('forwardAction') },
    { weight: 4, arbitrary: fc.constant('legalAction') },
    { weight: 6, arbitrary: fc.constant('anyAction') },
    { weight: 1, arbitrary: fc.constantFrom('transfer', 'creditLimit') },
    { weight: 1, arbitrary: fc.constant('clockJump') },
  ),
  ticketIndex: fc.nat(),
  choiceIndex: fc.nat(),
  cents: fc.constantFrom(0, 1, 2500, 12_000, 45_000, 90_000),
  hasStaleAmount: fc.constantFrom(false, false, false, true),
  jumpMs: fc.constantFrom(1, HOUR_MS, 48 * HOUR_MS, 72 * HOUR_MS - 1, 72 * HOUR_MS),
  repeatCount: fc.constantFrom(1, 1, 1, 2),
});
const batchArbitrary = fc.array(commandArbitrary, { minLength: 1, maxLength: 6 });

const pickItem = (items, index) => items[index % items.length];

function createSimulation({ context: { database, services, clock }, users, customers, providerAdmin }) {
  const selectTicketIds = (condition) =>
    database.prepare(`SELECT id FROM tickets WHERE ${condition} ORDER BY number`).pluck();
  const selectAllIds = selectTicketIds('TRUE');
  const selectActiveIds = selectTicketIds('ended_at IS NULL');

  function listChoices(kind, ticket) {
    return users.flatMap((user) => {
      const roles = services.ticketAccess.listActingRoles(user.id, ticket);
      const openActions = listOpenTransitions(ticket, roles, clock.now()).map(({ action }) => action);
      return (kind === 'forwardAction' ? STATUS_ACTIONS : ACTIONS)
        .filter((action) => kind === 'anyAction' || openActions.includes(action))
        .map((action) => ({ user, action }));
    });
  }

  function planTicketAction({ kind, ticketIndex, choiceIndex, cents, hasStaleAmount }) {
    const ticketIds = [...selectActiveIds.all(), pickItem(selectAllIds.all(), choiceIndex)];
    const ticket = services.tickets.findTicket(pickItem(ticketIds, ticketIndex));
    const { user, action } =
      pickItem(listChoices(kind, ticket), choiceIndex) ??
      pickItem(listChoices('anyAction', ticket), choiceIndex);
    const isCurrentAmount = ['pay', 'acceptSplit'].includes(action) && !hasStaleAmount;
    const input = TICKET_ACTIONS[action].schema.parse({
      quoteCents: isCurrentAmount ? (ticket.quoteCents ?? cents) : cents,
      refundCents: isCurrentAmount ? (ticket.splitRefundCents ?? cents) : Math.ceil(cents / 10),
      agentId: pickItem(users, ticketIndex).id,
      start: toIso(clock.now() + DAY_MS),
      comment: 'A comment',
      reason: 'A reason',
      rating: 4,
    });
    return { name: action, run: () => services.ticketActions.performAction(user, ticket.id, action, input) };
  }

  /** Plans from the state before the batch, as a client would, so an earlier operation can outdate a later one. */
  function planOperation(command) {
    const { kind, choiceIndex, cents, jumpMs } = command;
    const { enterpriseId } = pickItem(customers, choiceIndex);
    const operations = {
      transfer: () =>
        services.accounts.recordTransfer(providerAdmin, enterpriseId, {
          amountCents: cents - 20_000,
          reference: 'VIR',
        }),
      creditLimit: () => services.accounts.setCreditLimit(providerAdmin, enterpriseId, cents),
      clockJump: () => clock.setTime(clock.now() + jumpMs),
    };
    return operations[kind] ? { name: kind, run: operations[kind] } : planTicketAction(command);
  }

  function createMissingTickets() {
    while (selectActiveIds.all().length < MIN_ACTIVE_TICKET_COUNT) {
      const { requester, enterpriseId } = pickItem(customers, selectAllIds.all().length);
      services.tickets.createTicket(requester, enterpriseId, ticketCreateSchema.parse(TICKET_INPUT));
    }
  }

  return { planOperation, createMissingTickets };
}

/** Resolves with `name` if the operation succeeds, or with the code of its refusal. Any other error rejects. */
async function getOutcome(name, result) {
  try {
    await result;
    return name;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.code;
  }
}

test(
  'random actions and clock jumps keep every invariant',
  { timeout: 60_000 },
  async ({ server, firm, alice, bob, provider, agent }) => {
    const { context } = server;
    const { database, write, jobs } = context;
    const otherAgent = await provider.addAgent('Mei Zhang');
    const simulation = createSimulation({
      context,
      users: [alice, bob, firm.admin, agent, otherAgent, provider.admin],
      providerAdmin: provider.admin,
      customers: [
        { enterpriseId: firm.id, requester: alice },
        { enterpriseId: firm.id, requester: firm.admin },
        { enterpriseId: provider.id, requester: otherAgent },
      ],
    });
    for (const user of [alice, firm.admin, agent, otherAgent, provider.admin]) {
      await write(() => context.services.notifications.updateMailPreferences(user, { tickets: false }));
    }
    const listViolations = createInvariantChecker(database);
    const countOverdueTickets = database
      .prepare('SELECT count(*) FROM tickets WHERE release_at <= ?')
      .pluck();
    const outcomes = [];

    async function runAndCheck({ name, run }) {
      // Both writes join the same batch, so the check sees the state right after `run` commits or rolls back.
      const [outcome, violations] = await Promise.all([getOutcome(name, write(run)), write(listViolations)]);
      expect(violations, `after operation ${outcomes.length} (${name})`).toEqual([]);
      outcomes.push(outcome);
    }

    for (const commands of fc.sample(batchArbitrary, { seed: SEED, numRuns: BATCH_COUNT, unbiased: true })) {
      await write(simulation.createMissingTickets);
      const operations = commands.flatMap((command) =>
        Array(command.repeatCount).fill(simulation.planOperation(command)),
      );
      await Promise.all(operations.map(runAndCheck));
      await jobs.runDueJobs();
      expect(listViolations()).toEqual([]);
      expect(countOverdueTickets.get(toIso(server.clock.now()))).toBe(0);
    }

    // Guards against a generator that stops reaching the cases that matter.
    const loggedEvents = database.prepare('SELECT DISTINCT event FROM ticket_log').pluck().all();
    const refusals = [
      'notFound',
      'forbidden',
      'stateChanged',
      'quoteChanged',
      'creditLimitExceeded',
      'ticketClaimed',
      'bothSides',
    ];
    expect(outcomes.length).toBeGreaterThan(3000);
    expect([...new Set(outcomes)]).toEqual(expect.arrayContaining([...ACTIONS, ...refusals]));
    expect(loggedEvents).toEqual(expect.arrayContaining(['timedOut', 'released', 'refunded', 'split']));
  },
);
