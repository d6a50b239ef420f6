/** A subquery for the balance of `account` of the owner `ownerId`. Both arguments are SQL expressions. */
function selectBalance(account, ownerId, condition = 'TRUE') {
  return `coalesce((
    SELECT balance_cents FROM ledger_entries WHERE account = ${account} AND owner_id = ${ownerId} AND ${condition}
    ORDER BY transaction_id DESC LIMIT 1), 0)`;
}

function selectAmount(account) {
  return `coalesce((
    SELECT amount_cents FROM ledger_entries
    WHERE account = ${account} AND owner_id = :enterpriseId AND transaction_id = transactions.id), 0)`;
}

export function createLedgerStore(database) {
  const insertTransaction = database.prepare(`
    INSERT INTO ledger_transactions (id, kind, enterprise_id, ticket_id, currency, reference, actor_id, at)
    VALUES ((SELECT coalesce(max(id), 0) + 1 FROM ledger_transactions),
      :kind, :enterpriseId, :ticketId, :currency, :reference, :actorId, :at)`);
  const insertEntry = database.prepare(`
    INSERT INTO ledger_entries (account, owner_id, transaction_id, amount_cents, balance_cents)
    VALUES (:account, :ownerId, :transactionId, :amountCents,
      ${selectBalance(':account', ':ownerId')} + :amountCents)`);
  const selectCurrentBalance = database.prepare(`SELECT ${selectBalance('?', '?')}`).pluck();
  const selectStatement = database.prepare(`
    SELECT transactions.id, kind, at, transactions.currency, reference, users.name AS actorName,
      ticket_id AS ticketId, tickets.number AS ticketNumber, tickets.device,
      ${selectAmount("'customer'")} AS amountCents,
      ${selectAmount("'hold'")} AS heldChangeCents,
      ${selectBalance("'customer'", ':enterpriseId', 'transaction_id <= transactions.id')} AS balanceCents
    FROM ledger_transactions AS transactions
    LEFT JOIN tickets ON tickets.id = ticket_id LEFT JOIN users ON users.id = actor_id
    WHERE transactions.enterprise_id = :enterpriseId AND transactions.id < :beforeId
    ORDER BY transactions.id DESC LIMIT :limit + 1`);
  const selectUnsettledId = database
    .prepare(
      `SELECT id FROM enterprises
      WHERE ${selectBalance("'customer'", 'enterprises.id')} <> 0
        OR ${selectBalance("'hold'", 'enterprises.id')} <> 0`,
    )
    .pluck();

  function appendTransaction(transaction, entries) {
    const transactionId = insertTransaction.run(transaction).lastInsertRowid;
    for (const entry of entries) insertEntry.run({ ...entry, transactionId });
  }

  return {
    appendTransaction,
    getBalance: (account, ownerId) => selectCurrentBalance.get(account, ownerId),
    listStatement: (filter) => selectStatement.all(filter),
    hasUnsettledAccount: () => Boolean(selectUnsettledId.get()),
  };
}
