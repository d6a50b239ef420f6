const SELECT_ACTIVE_LEAVE = `
  SELECT id, requester_id AS userId, subtype, status, first_half_day AS firstHalfDay, last_half_day AS lastHalfDay
  FROM requests
  WHERE enterprise_id = :enterpriseId AND type = 'leave' AND status IN ('pending', 'approved')
    AND last_half_day >= :firstHalfDay AND first_half_day <= :lastHalfDay`;

export function createLeaveStore(database) {
  const selectForEnterprise = database.prepare(SELECT_ACTIVE_LEAVE);
  const selectForUser = database.prepare(`${SELECT_ACTIVE_LEAVE} AND requester_id = :userId`);

  return { listActiveLeave: (filter) => (filter.userId ? selectForUser : selectForEnterprise).all(filter) };
}
