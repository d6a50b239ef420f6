export function createNotificationStore(database) {
  const insertNotification = database.prepare(`
    INSERT INTO notifications (id, user_id, enterprise_id, type, message_values, path, created_at)
    VALUES (:id, :userId, :enterpriseId, :type, :values, :path, :createdAt)`);
  const selectPage = database.prepare(`
    SELECT id, enterprise_id AS enterpriseId, type, message_values AS "values", path,
      created_at AS createdAt, read_at AS readAt
    FROM notifications WHERE user_id = :userId AND id < :beforeId ORDER BY id DESC LIMIT :limit + 1`);
  const countUnread = database
    .prepare(
      'SELECT count(*) FROM notifications INDEXED BY notifications_unread WHERE user_id = ? AND read_at IS NULL',
    )
    .pluck();
  const selectUnreadByPath = database.prepare(`
    SELECT 1 FROM notifications INDEXED BY notifications_unread WHERE user_id = ? AND read_at IS NULL AND path = ?`);
  const markRead = database.prepare(`
    UPDATE notifications SET read_at = coalesce(read_at, ?) WHERE user_id = ? AND id = ?`);
  const markAllRead = database.prepare(
    'UPDATE notifications SET read_at = ? WHERE user_id = ? AND read_at IS NULL',
  );
  // The path of an event's occurrence continues with a query string.
  const markRecordRead = database.prepare(`
    UPDATE notifications INDEXED BY notifications_unread SET read_at = :readAt
    WHERE user_id = :userId AND read_at IS NULL AND instr(path || '?', :path || '?') = 1`);
  const deleteForMember = database.prepare(
    'DELETE FROM notifications WHERE enterprise_id = ? AND user_id = ?',
  );
  const userDeletions = ['notifications', 'muted_mail_categories'].map((table) =>
    database.prepare(`DELETE FROM ${table} WHERE user_id = ?`),
  );
  const selectMuted = database
    .prepare('SELECT category FROM muted_mail_categories WHERE user_id = ?')
    .pluck();
  const insertMuted = database.prepare(
    'INSERT OR IGNORE INTO muted_mail_categories (user_id, category) VALUES (?, ?)',
  );
  const deleteMuted = database.prepare(
    'DELETE FROM muted_mail_categories WHERE user_id = ? AND category = ?',
  );

  return {
    insertNotification: (userId, notification) =>
      insertNotification.run({ ...notification, userId, values: JSON.stringify(notification.values) }),
    listNotifications: (filter) =>
      selectPage.all(filter).map((row) => ({ ...row, values: JSON.parse(row.values) })),
    countUnread: (userId) => countUnread.get(userId),
    hasUnread: (userId, path) => Boolean(selectUnreadByPath.get(userId, path)),
    markRead: (userId, id, readAt) => markRead.run(readAt, userId, id).changes > 0,
    markAllRead: (userId, readAt) => markAllRead.run(readAt, userId),
    markRecordRead: (userId, path, readAt) => markRecordRead.run({ userId, path, readAt }).changes > 0,
    deleteForMember: (enterpriseId, userId) => deleteForMember.run(enterpriseId, userId),
    deleteForUser: (userId) => userDeletions.forEach((statement) => statement.run(userId)),
    listMutedCategories: (userId) => selectMuted.all(userId),
    muteCategory: (userId, category) => insertMuted.run(userId, category),
    unmuteCategory: (userId, category) => deleteMuted.run(userId, category),
  };
}
