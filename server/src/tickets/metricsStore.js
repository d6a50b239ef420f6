const minutesSinceCreation = (column) => `(unixepoch(${column}) - unixepoch(created_at)) / 60.0`;
const FROM_CLOSED_TICKETS = `
  FROM tickets INDEXED BY tickets_by_closing_time WHERE status = 'closed' AND ended_at >= ?`;

export function createMetricsStore(database) {
  const selectActiveGroups = database.prepare(`
    SELECT status, count(*) AS count,
      coalesce(sum(quote_cents) FILTER (WHERE payment_status = 'held'), 0) AS heldCents
    FROM tickets INDEXED BY active_tickets_by_status WHERE ended_at IS NULL GROUP BY status`);
  const selectQuoteMetrics = database.prepare(`
    SELECT count(*) AS quotedCount, round(median(${minutesSinceCreation('quoted_at')})) AS medianQuoteMin
    FROM tickets WHERE quoted_at >= ?`);
  const closingColumns = `
    count(*) AS closedCount, round(median(${minutesSinceCreation('ended_at')})) AS medianCloseMin,
    count(rating) AS ratingCount, round(avg(rating), 1) AS averageRating`;
  const selectClosingMetrics = database.prepare(`SELECT ${closingColumns} ${FROM_CLOSED_TICKETS}`);
  const selectClosingMetricsByAgent = database.prepare(`
    SELECT agent_id AS userId, (SELECT name FROM users WHERE users.id = agent_id) AS name, ${closingColumns}
    ${FROM_CLOSED_TICKETS} AND agent_id IS NOT NULL GROUP BY agent_id ORDER BY closedCount DESC`);
  const countActiveOfAgent = database
    .prepare('SELECT count(*) FROM tickets WHERE ended_at IS NULL AND agent_id = ?')
    .pluck();

  return {
    listActiveGroups: () => selectActiveGroups.all(),
    getQuoteMetrics: (since) => selectQuoteMetrics.get(since),
    getClosingMetrics: (since) => selectClosingMetrics.get(since),
    listClosingMetricsByAgent: (since) => selectClosingMetricsByAgent.all(since),
    countActiveOfAgent: (agentId) => countActiveOfAgent.get(agentId),
  };
}
