import { FROM_TICKETS_WITH_NAMES } from './ticketStore.js';

// A problem can be a whole help transcript, of which a row shows one line.
const SELECT_SUMMARIES = `
  SELECT tickets.id, number, enterprises.name AS enterpriseName, requesters.name AS requesterName,
    agents.name AS agentName, device, substr(problem, 1, 200) AS problem, mode, tickets.status,
    tickets.created_at AS createdAt, ended_at AS endedAt
  ${FROM_TICKETS_WITH_NAMES}`;

const WORK_CONDITIONS = {
  unassigned: 'agent_id IS NULL',
  mine: 'agent_id = :userId',
  waiting: "status IN ('quoted', 'awaiting_confirm')",
  disputed: "status = 'disputed'",
};
const WORK_INDEXES = {
  unassigned: 'active_tickets_by_agent',
  mine: 'active_tickets_by_agent',
  waiting: 'waiting_tickets',
  disputed: 'disputed_tickets',
};
const IS_VISIBLE = '(:isAdmin OR agent_id = :userId OR agent_id IS NULL)';

/** The provider's queue. Every filter has `userId`, and `isAdmin` as 0 or 1. */
export function createQueueStore(database) {
  /** `numberQuery` selects ticket numbers from an index, so that only one page of rows is joined. */
  function preparePage(numberQuery, direction) {
    return database.prepare(`
      ${SELECT_SUMMARIES} WHERE number IN (${numberQuery} ORDER BY 1 ${direction} LIMIT :limit + 1)
      ORDER BY number ${direction}`);
  }

  const selectWorkPageByView = Object.fromEntries(
    Object.entries(WORK_CONDITIONS).map(([view, condition]) => [
      view,
      preparePage(
        `SELECT number FROM tickets INDEXED BY ${WORK_INDEXES[view]}
        WHERE ended_at IS NULL AND ${condition} AND ${IS_VISIBLE} AND number > :cursorNumber`,
        'ASC',
      ),
    ]),
  );
  const olderNumbers = 'SELECT number FROM tickets WHERE number < :cursorNumber';
  const selectAdminHistory = preparePage(olderNumbers, 'DESC');
  const selectAgentHistory = preparePage(
    `${olderNumbers} AND agent_id = :userId UNION ALL ${olderNumbers} AND agent_id IS NULL`,
    'DESC',
  );
  const selectMatches = preparePage(
    `SELECT ticket_search.rowid FROM ticket_search CROSS JOIN tickets ON number = ticket_search.rowid
    WHERE ticket_search MATCH :matchQuery AND ticket_search.rowid < :cursorNumber AND ${IS_VISIBLE}`,
    'DESC',
  );
  const countColumns = Object.entries(WORK_CONDITIONS).map(
    ([view, condition]) => `count(*) FILTER (WHERE ${condition}) AS ${view}`,
  );
  const selectCounts = database.prepare(`
    SELECT ${countColumns.join(', ')} FROM tickets INDEXED BY active_tickets_by_status
    WHERE ended_at IS NULL AND ${IS_VISIBLE}`);

  return {
    listWork: (view, filter) => selectWorkPageByView[view].all(filter),
    listHistory: (filter) => (filter.isAdmin ? selectAdminHistory : selectAgentHistory).all(filter),
    listMatches: (filter) => selectMatches.all(filter),
    countWork: (filter) => selectCounts.get(filter),
  };
}
