const LISTED_USER_IDS = 'SELECT value FROM json_each(:userIds)';

export function createAllowanceStore(database) {
  const upsertAllowance = database.prepare(`
    INSERT INTO leave_allowances (enterprise_id, user_id, subtype, first_year, days)
    VALUES (:enterpriseId, :userId, :subtype, :year, :days) ON CONFLICT DO UPDATE SET days = :days`);
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const prepareAllowanceQuery = (userCondition) =>
    database.prepare(`
    SELECT userId, subtype, days FROM (
      SELECT user_id AS userId, subtype, days, max(first_year) FROM leave_allowances
      WHERE enterprise_id = :enterpriseId AND ifnull(user_id, '') ${userCondition} AND first_year <= :year
      GROUP BY ifnull(user_id, ''), subtype)
    WHERE days IS NOT NULL`);
  const selectDefaults = prepareAllowanceQuery("= ''");
  const selectPersonalAllowances = prepareAllowanceQuery(`IN (${LISTED_USER_IDS})`);
  const insertAdjustment = database.prepare(`
    INSERT INTO leave_adjustments (id, enterprise_id, year, user_id, subtype, days, reason, actor_id, at)
    VALUES (:id, :enterpriseId, :year, :userId, :subtype, :days, :reason, :actorId, :at)`);
  const selectAdjustments = database.prepare(`
    SELECT leave_adjustments.id, user_id AS userId, subtype, days, reason, users.name AS actorName, at
    FROM leave_adjustments JOIN users ON users.id = actor_id
    WHERE enterprise_id = :enterpriseId AND year = :year AND user_id IN (${LISTED_USER_IDS})
    ORDER BY user_id, leave_adjustments.id`);
  const selectLeave = database.prepare(`
    SELECT requester_id AS userId, subtype, status,
      max(first_half_day, :firstHalfDay) AS firstHalfDay, min(last_half_day, :lastHalfDay) AS lastHalfDay
    FROM requests INDEXED BY leave_by_requester
    WHERE enterprise_id = :enterpriseId AND requester_id IN (${LISTED_USER_IDS}) AND type = 'leave'
      AND last_half_day >= :firstHalfDay AND first_half_day <= :lastHalfDay AND status IN ('pending', 'approved')`);

  const selectForUsers = (statement, filter) =>
    statement.all({ ...filter, userIds: JSON.stringify(filter.userIds) });

  return {
    saveAllowance: (allowance) => upsertAllowance.run(allowance),
    insertAdjustment: (adjustment) => insertAdjustment.run(adjustment),
    listDefaults: (filter) => selectDefaults.all(filter),
    listPersonalAllowances: (filter) => selectForUsers(selectPersonalAllowances, filter),
    listAdjustments: (filter) => selectForUsers(selectAdjustments, filter),
    /** Pending and approved leave, clipped to the half-day range of `filter`. */
    listClippedLeave: (filter) => selectForUsers(selectLeave, filter),
  };
}
