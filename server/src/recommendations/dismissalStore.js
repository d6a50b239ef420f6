export function createDismissalStore(database) {
  const upsertDismissal = database.prepare(`
    INSERT OR REPLACE INTO recommendation_dismissals (enterprise_id, user_id, recommendation_id, dismissed_at)
    VALUES (:enterpriseId, :userId, :recommendationId, :dismissedAt)`);
  const selectDismissedIds = database
    .prepare(
      'SELECT recommendation_id FROM recommendation_dismissals WHERE enterprise_id = ? AND user_id = ? AND dismissed_at > ?',
    )
    .pluck();

  return {
    upsertDismissal: (dismissal) => upsertDismissal.run(dismissal),
    listDismissedIds: (enterpriseId, userId, since) => selectDismissedIds.all(enterpriseId, userId, since),
  };
}
