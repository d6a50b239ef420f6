export function createParticipantStore(database) {
  const selectUserIds = database
    .prepare('SELECT user_id FROM ticket_participants WHERE ticket_id = ?')
    .pluck();
  const selectTicketIds = database
    .prepare('SELECT ticket_id FROM ticket_participants WHERE user_id = ?')
    .pluck();
  const deleteParticipants = database.prepare('DELETE FROM ticket_participants WHERE ticket_id = ?');
  const insertParticipant = database.prepare(
    'INSERT INTO ticket_participants (ticket_id, user_id) VALUES (?, ?)',
  );
  const partiesColumns =
    'tickets.enterprise_id AS enterpriseId, requester_id AS requesterId, agent_id AS agentId';
  // The unary plus keeps the planner off the agent's index, which spans all customers.
  const selectParties = database.prepare(`
    SELECT ${partiesColumns} FROM memberships CROSS JOIN tickets USING (enterprise_id)
    WHERE memberships.user_id = :userId AND requester_id = :userId
    UNION
    SELECT ${partiesColumns} FROM memberships CROSS JOIN tickets USING (enterprise_id)
    WHERE memberships.user_id = :viewerId AND +agent_id = :userId`);
  const selectSharedTicketId = database
    .prepare(
      `SELECT ticket_id FROM ticket_participants AS own JOIN ticket_participants AS other USING (ticket_id)
      WHERE own.user_id = ? AND other.user_id = ?`,
    )
    .pluck();

  function replaceParticipants(ticketId, userIds) {
    deleteParticipants.run(ticketId);
    for (const userId of userIds) insertParticipant.run(ticketId, userId);
  }

  return {
    listParticipantIds: (ticketId) => selectUserIds.all(ticketId),
    listTicketIds: (userId) => selectTicketIds.all(userId),
    replaceParticipants,
    /** The distinct parties of the tickets that `userId` requested, or serves in an enterprise of `viewerId`. */
    listParties: (userId, viewerId) => selectParties.all({ userId, viewerId }),
    hasSharedTicket: (userId, otherId) => Boolean(selectSharedTicketId.get(userId, otherId)),
  };
}
