import { getShortfallCents } from '@daybench/rules/ledger/shortfall';
import { toIso } from '@daybench/rules/time';
import { ApiError } from '../platform/errors.js';
import { createLedgerStore } from './ledgerStore.js';

/** The only writer of the double-entry ledger. Its callers check access. */
export function createLedgerService({ database, clock, services }) {
  const store = createLedgerStore(database);

  /** `amounts` maps each account to its change in cents. */
  function postTransaction({ kind, enterpriseId, ticketId = null, reference = null, actorId }, amounts) {
    const totalCents = Object.values(amounts).reduce((sum, cents) => sum + cents, 0);
    if (totalCents !== 0) throw new Error(`amounts of a ${kind} must sum to 0, got ${totalCents}`);

    const { id: providerId, currency } = services.enterprises.findProvider();
    const ownerIds = { customer: enterpriseId, hold: enterpriseId, provider: providerId, bank: providerId };
    store.appendTransaction(
      { kind, enterpriseId, ticketId, currency, reference, actorId, at: toIso(clock.now()) },
      Object.entries(amounts).map(([account, amountCents]) => ({
        account,
        ownerId: ownerIds[account],
        amountCents,
      })),
    );
    services.accounts.publishAccountUpdate(enterpriseId);
  }

  function assertPayable({ enterpriseId, quoteCents, currency }) {
    const shortfallCents = getShortfallCents(services.accounts.getAccount(enterpriseId), quoteCents);
    if (shortfallCents === 0) return;
    const { name, paymentInstructions } = services.provider.findProvider();
    const values = {
      shortfall: { cents: shortfallCents, currency },
      provider: name,
      instructions: paymentInstructions,
      context: paymentInstructions ? 'instructions' : undefined,
    };
    throw new ApiError(422, 'creditLimitExceeded', { values });
  }

  function holdQuote(ticket, actorId) {
    assertPayable(ticket);
    postTransaction(
      { kind: 'hold', enterpriseId: ticket.enterpriseId, ticketId: ticket.id, actorId },
      { customer: -ticket.quoteCents, hold: ticket.quoteCents },
    );
  }

  /** Empties the ticket's hold: `shares` gives the cents that go to the `customer` and the `provider`. */
  function settleHold(ticket, { kind, shares }, actorId) {
    postTransaction(
      { kind, enterpriseId: ticket.enterpriseId, ticketId: ticket.id, actorId },
      { hold: -ticket.quoteCents, ...shares },
    );
  }

  function postTransfer(enterpriseId, { amountCents, reference }, actorId) {
    postTransaction(
      { kind: 'transfer', enterpriseId, reference, actorId },
      { bank: -amountCents, customer: amountCents },
    );
  }

  return { holdQuote, settleHold, postTransfer };
}
