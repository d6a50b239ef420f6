export function createMailStore(database) {
  const insertMail = database.prepare(`
    INSERT INTO mail_outbox (recipient, subject, body, created_at, next_attempt_at)
    VALUES (:to, :subject, :text, :now, :now)`);
  const countRecent = database
    .prepare('SELECT count(*) FROM mail_outbox WHERE recipient = ? AND created_at > ?')
    .pluck();
  const selectDue = database.prepare(`
    SELECT id, recipient AS "to", subject, body AS text, attempt_count AS attemptCount
    FROM mail_outbox WHERE next_attempt_at <= ? ORDER BY next_attempt_at LIMIT ?`);
  const postponeMail = database.prepare(`
    UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at = ? WHERE id = ?`);
  // A delivered row remains, without its content, to count towards the hourly limit.
  const markDelivered = database.prepare(`
    UPDATE mail_outbox SET next_attempt_at = NULL, subject = '', body = '' WHERE id = ?`);
  // Ids follow creation order, so the scan stops at the first row that is kept.
  const deleteExpired = database.prepare(`
    DELETE FROM mail_outbox WHERE id < coalesce(
      (SELECT id FROM mail_outbox WHERE created_at >= ? ORDER BY id LIMIT 1),
      (SELECT max(id) + 1 FROM mail_outbox))`);

  return {
    insertMail: (mail) => insertMail.run(mail),
    countMailSince: (recipient, time) => countRecent.get(recipient, time),
    listDueMail: (now, limit) => selectDue.all(now, limit),
    postponeMail: (id, nextAttemptAt) => postponeMail.run(nextAttemptAt, id),
    markDelivered: (id) => markDelivered.run(id),
    deleteMailBefore: (time) => deleteExpired.run(time),
  };
}
