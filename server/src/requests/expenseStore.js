const IS_APPROVED_EXPENSE =
  "enterprise_id = :enterpriseId AND requests.type = 'expense' AND status = 'approved'";

function prepareReport(database, condition) {
  const selectPage = database.prepare(`
    SELECT id, decided_at AS decidedAt FROM requests
    WHERE ${IS_APPROVED_EXPENSE} AND ${condition} AND (decided_at, id) > (:afterDecidedAt, :afterId)
    ORDER BY decided_at, id LIMIT :limit + 1`);
  const selectTotals = database.prepare(`
    SELECT currency, count(*) AS requestCount, sum(amount_cents) AS totalCents,
      sum(iif(reimbursed_at IS NULL, amount_cents, 0)) AS outstandingCents
    FROM requests WHERE ${IS_APPROVED_EXPENSE} AND ${condition} GROUP BY currency`);
  const selectCategoryTotals = database.prepare(`
    SELECT value ->> 'category' AS category, sum(value ->> 'amountCents') AS totalCents
    FROM requests, json_each(items) WHERE ${IS_APPROVED_EXPENSE} AND ${condition} AND currency = :currency
    GROUP BY category ORDER BY totalCents DESC`);

  function listTotals(filter) {
    return selectTotals.all(filter).map((total) => ({
      ...total,
      categories: selectCategoryTotals.all({ ...filter, currency: total.currency }),
    }));
  }

  return { selectPage: (filter) => selectPage.all(filter), listTotals };
}

export function createExpenseStore(database) {
  const markReimbursed = database.prepare('UPDATE requests SET reimbursed_at = ? WHERE id = ?');

  return {
    periodReport: prepareReport(database, 'decided_at >= :start AND decided_at < :end'),
    outstandingReport: prepareReport(database, 'reimbursed_at IS NULL'),
    markReimbursed: (id, at) => markReimbursed.run(at, id),
  };
}
