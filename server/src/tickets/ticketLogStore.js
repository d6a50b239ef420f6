export function createTicketLogStore(database) {
  const selectLastSequence = database
    .prepare('SELECT coalesce(max(sequence), 0) FROM ticket_log WHERE ticket_id = ?')
    .pluck();
  const insertEntry = database.prepare(`
    INSERT INTO ticket_log (ticket_id, sequence, at, actor_id, side, event, event_values, comment)
    VALUES (:ticketId, :sequence, :at, :actorId, :side, :event, :values, :comment)`);
  const selectEntries = database.prepare(`
    SELECT sequence, at, actor_id AS actorId, users.name AS actor, event, event_values AS "values", comment
    FROM ticket_log LEFT JOIN users ON users.id = actor_id WHERE ticket_id = ? ORDER BY sequence`);
  const selectActorSide = database
    .prepare('SELECT side FROM ticket_log WHERE ticket_id = ? AND actor_id = ? AND side IS NOT NULL')
    .pluck();
  const countEvents = database
    .prepare('SELECT count(*) FROM ticket_log WHERE ticket_id = ? AND event = ?')
    .pluck();

  /** Returns the new entry's sequence number. */
  function appendEntry(entry) {
    const sequence = selectLastSequence.get(entry.ticketId) + 1;
    insertEntry.run({ ...entry, sequence, values: JSON.stringify(entry.values) });
    return sequence;
  }

  return {
    appendEntry,
    listEntries: (ticketId) =>
      selectEntries.all(ticketId).map((row) => ({ ...row, values: JSON.parse(row.values) })),
    findActorSide: (ticketId, userId) => selectActorSide.get(ticketId, userId),
    countEvents: (ticketId, event) => countEvents.get(ticketId, event),
  };
}
