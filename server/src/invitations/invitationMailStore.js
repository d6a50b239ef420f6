export function createInvitationMailStore(database) {
  const insertEntry = database.prepare(`
    INSERT INTO invitation_mail_log (enterprise_id, sender_id, recipient, sent_at)
    VALUES (:enterpriseId, :senderId, :recipient, :sentAt)`);
  // The server's own limit bounds the size of the table.
  const selectCounts = database.prepare(`
    SELECT count(*) AS server, total(enterprise_id = :enterpriseId) AS enterprise, total(sender_id = :senderId) AS sender
    FROM invitation_mail_log WHERE sent_at > :since`);
  const countForRecipient = database
    .prepare('SELECT count(*) FROM invitation_mail_log WHERE recipient = ? AND sent_at > ?')
    .pluck();
  const deleteExpired = database.prepare('DELETE FROM invitation_mail_log WHERE sent_at <= ?');

  return {
    insertEntry: (entry) => insertEntry.run(entry),
    countSentMail: (filter) => selectCounts.get(filter),
    countReceivedMail: (recipient, since) => countForRecipient.get(recipient, since),
    deleteEntriesUntil: (time) => deleteExpired.run(time),
  };
}
