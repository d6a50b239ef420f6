import { toDeviceKey } from '../devices/deviceKey.js';

export const FROM_TICKETS_WITH_NAMES = `
  FROM tickets
  CROSS JOIN enterprises ON enterprises.id = enterprise_id
  CROSS JOIN users AS requesters ON requesters.id = requester_id
  LEFT JOIN users AS agents ON agents.id = agent_id`;

export const SELECT_TICKETS = `
  SELECT tickets.id, number, enterprise_id AS enterpriseId, enterprises.name AS enterpriseName,
    requester_id AS requesterId, requesters.name AS requesterName, requesters.avatar_url AS requesterAvatarUrl,
    agent_id AS agentId, agents.name AS agentName, agents.avatar_url AS agentAvatarUrl,
    station_id AS stationId, device_id AS deviceId, device, problem, mode, tickets.address, tickets.status,
    payment_status AS paymentStatus, quote_cents AS quoteCents, tickets.currency,
    split_refund_cents AS splitRefundCents, rating, visit_start AS visitStart, visit_end AS visitEnd,
    tickets.created_at AS createdAt, quoted_at AS quotedAt, paid_at AS paidAt, refundable_at AS refundableAt,
    release_at AS releaseAt, ended_at AS endedAt
  ${FROM_TICKETS_WITH_NAMES}`;

const VIEW_CONDITIONS = {
  all: 'TRUE',
  active: 'ended_at IS NULL',
  mine: 'requester_id = :userId',
  mineActive: 'requester_id = :userId AND ended_at IS NULL',
};

export function createTicketStore(database) {
  const insertRow = database.prepare(`
    INSERT INTO tickets (id, enterprise_id, requester_id, station_id, device_id, device, device_key, problem,
      mode, address, created_at)
    VALUES (:id, :enterpriseId, :requesterId, :stationId, :deviceId, :device, :deviceKey, :problem,
      :mode, :address, :createdAt)`);
  const insertSearchText = database.prepare('INSERT INTO ticket_search (rowid, text) VALUES (?, ?)');
  const selectTicket = database.prepare(`${SELECT_TICKETS} WHERE tickets.id = ?`);
  const updateTicket = database.prepare(`
    UPDATE tickets SET requester_id = :requesterId, agent_id = :agentId, status = :status,
      payment_status = :paymentStatus, quote_cents = :quoteCents, currency = :currency,
      split_refund_cents = :splitRefundCents, rating = :rating, visit_start = :visitStart,
      visit_end = :visitEnd, quoted_at = :quotedAt, paid_at = :paidAt, refundable_at = :refundableAt,
      release_at = :releaseAt, ended_at = :endedAt
    WHERE number = :number`);
  const selectPageByView = Object.fromEntries(
    Object.entries(VIEW_CONDITIONS).map(([view, condition]) => [
      view,
      database.prepare(`
        ${SELECT_TICKETS} WHERE enterprise_id = :enterpriseId AND number < :beforeNumber AND ${condition}
        ORDER BY number DESC LIMIT :limit + 1`),
    ]),
  );
  const prepareActiveQuery = (condition) =>
    database.prepare(`${SELECT_TICKETS} WHERE ended_at IS NULL AND ${condition}`);
  const selectActiveOfEnterprise = prepareActiveQuery('enterprise_id = ?');
  const selectActiveOfRequester = prepareActiveQuery('enterprise_id = ? AND requester_id = ?');
  const selectActiveOfAgent = prepareActiveQuery('agent_id = ?');
  const selectActiveWithProvider = prepareActiveQuery("(agent_id IS NOT NULL OR tickets.status <> 'open')");
  const prepareVisitQuery = (userColumn) =>
    database.prepare(`
      ${SELECT_TICKETS} WHERE ${userColumn} = :userId AND visit_end > :start AND visit_start < :end
        AND tickets.status <> 'cancelled'`);
  const selectRequesterVisits = prepareVisitQuery('requester_id');
  const selectAgentVisits = prepareVisitQuery('agent_id');

  return {
    insertTicket: (ticket) => insertRow.run({ ...ticket, deviceKey: toDeviceKey(ticket.device) }),
    indexTicket: (number, text) => insertSearchText.run(BigInt(number), text),
    findTicket: (id) => selectTicket.get(id),
    updateTicket: (ticket) => updateTicket.run(ticket),
    listTickets: (view, filter) => selectPageByView[view].all(filter),
    listActiveOfEnterprise: (enterpriseId) => selectActiveOfEnterprise.all(enterpriseId),
    listActiveOfRequester: (enterpriseId, userId) => selectActiveOfRequester.all(enterpriseId, userId),
    listActiveOfAgent: (agentId) => selectActiveOfAgent.all(agentId),
    /** The active tickets that the provider has claimed or quoted. */
    listActiveWithProvider: () => selectActiveWithProvider.all(),
    listRequesterVisits: (filter) => selectRequesterVisits.all(filter),
    listAgentVisits: (filter) => selectAgentVisits.all(filter),
  };
}
