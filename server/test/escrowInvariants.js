const ENTRIES_WITH_TRANSACTIONS = 'ledger_entries JOIN ledger_transactions ON id = transaction_id';

/** Each query selects the rows that violate its invariant. They read the tables, and share no code with the services. */
const VIOLATION_QUERIES = {
  'every transaction sums to zero': `
    SELECT transaction_id FROM ledger_entries GROUP BY transaction_id HAVING sum(amount_cents) <> 0`,
  "an account's balance is the sum of its entries": `
    SELECT account, owner_id, max(transaction_id) FROM ledger_entries
    GROUP BY account, owner_id HAVING balance_cents <> sum(amount_cents)`,
  'a ticket has at most one hold and one settlement': `
    SELECT ticket_id FROM ledger_transactions WHERE ticket_id IS NOT NULL GROUP BY ticket_id
    HAVING sum(kind = 'hold') <> 1 OR sum(kind <> 'hold') > 1`,
  'a ticket holds its quote from payment until it ends, and nothing otherwise': `
    SELECT tickets.id FROM tickets LEFT JOIN (
      SELECT ticket_id, sum(amount_cents) AS cents FROM ${ENTRIES_WITH_TRANSACTIONS}
      WHERE account = 'hold' GROUP BY ticket_id) ON ticket_id = tickets.id
    WHERE coalesce(cents, 0) <> iif(status IN ('paid', 'in_service', 'awaiting_confirm', 'disputed'), quote_cents, 0)`,
  'the provider has received exactly its share of the closed tickets': `
    SELECT 1 WHERE (SELECT total(amount_cents) FROM ledger_entries WHERE account = 'provider')
      <> (SELECT total(quote_cents - coalesce(split_refund_cents, 0)) FROM tickets WHERE status = 'closed')`,
};

/** Returns `listViolations()`, which names the broken invariants. Call it after every operation. */
export function createInvariantChecker(database) {
  const statements = Object.entries(VIOLATION_QUERIES).map(([name, query]) => [
    name,
    database.prepare(query),
  ]);
  const selectTickets = database.prepare(`
    SELECT id, (SELECT max(sequence) FROM ticket_log WHERE ticket_id = tickets.id) AS logLength,
      json_array(status, payment_status, quote_cents, requester_id, agent_id, split_refund_cents, visit_start,
        rating, release_at) AS state
    FROM tickets`);
  const selectOverdrawnHolds = database.prepare(`
    SELECT id FROM ${ENTRIES_WITH_TRANSACTIONS}
    WHERE id > ? AND kind = 'hold' AND account = 'customer' AND amount_cents < 0 AND -balance_cents > coalesce(
      (SELECT limit_cents FROM credit_limits WHERE credit_limits.enterprise_id = owner_id),
      (SELECT default_credit_limit_cents FROM provider_settings))`);
  const selectLastTransactionId = database
    .prepare('SELECT coalesce(max(id), 0) FROM ledger_transactions')
    .pluck();

  let previousTickets = new Map();
  let checkedTransactionId = 0;

  function hasUnloggedChange() {
    const tickets = selectTickets.all();
    const isUnlogged = tickets.some(({ id, state, logLength }) => {
      const previous = previousTickets.get(id) ?? { logLength: 0 };
      return state !== previous.state && !(logLength > previous.logLength);
    });
    previousTickets = new Map(tickets.map((ticket) => [ticket.id, ticket]));
    return isUnlogged;
  }

  // A limit can be lowered later, so each hold is compared once, with the limit in force at its time.
  function hasOverdrawnHold() {
    const isOverdrawn = Boolean(selectOverdrawnHolds.get(checkedTransactionId));
    checkedTransactionId = selectLastTransactionId.get();
    return isOverdrawn;
  }

  return function listViolations() {
    const violations = statements.filter(([, statement]) => statement.get()).map(([name]) => name);
    if (hasUnloggedChange()) violations.push('every change has its log entry');
    if (hasOverdrawnHold()) violations.push('no payment takes an account past its limit');
    return violations;
  };
}
