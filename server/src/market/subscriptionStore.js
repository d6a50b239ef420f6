const SELECT_REQUESTS = `
  SELECT id, enterprise_id AS enterpriseId, app_id AS appId, app_name AS appNames, requester_id AS requesterId,
    reason, status, decided_by AS decidedBy, comment, created_at AS createdAt, decided_at AS decidedAt,
    ended_at AS endedAt,
    (SELECT name FROM users WHERE id = requester_id) AS requesterName,
    (SELECT name FROM users WHERE id = decided_by) AS deciderName
  FROM subscription_requests`;

function toRequest(row) {
  return row && { ...row, appNames: JSON.parse(row.appNames) };
}

export function createSubscriptionStore(database) {
  const preparePage = (condition) =>
    database.prepare(`
      ${SELECT_REQUESTS} WHERE enterprise_id = :enterpriseId AND ${condition} AND id < :beforeId
      ORDER BY id DESC LIMIT :limit + 1`);
  const selectPage = preparePage('TRUE');
  const selectStatusPage = preparePage('status = :status');
  const selectOwnPage = preparePage('requester_id = :requesterId AND (:status IS NULL OR status = :status)');
  const selectById = database.prepare(`${SELECT_REQUESTS} WHERE id = ?`);
  const selectCurrent = database.prepare(`
    SELECT id, app_id AS appId, status FROM subscription_requests
    WHERE enterprise_id = ? AND status != 'rejected' AND ended_at IS NULL`);
  const insertRequest = database.prepare(`
    INSERT INTO subscription_requests (id, enterprise_id, app_id, app_name, requester_id, reason, status, created_at)
    VALUES (:id, :enterpriseId, :appId, :appNames, :requesterId, :reason, 'pending', :createdAt)`);
  const updateRequest = database.prepare(`
    UPDATE subscription_requests
    SET status = :status, decided_by = :decidedBy, decided_at = :decidedAt, comment = :comment, ended_at = :endedAt
    WHERE id = :id`);

  return {
    insertRequest: (request) => insertRequest.run({ ...request, appNames: JSON.stringify(request.appNames) }),
    updateRequest: (request) => updateRequest.run(request),
    findRequest: (id) => toRequest(selectById.get(id)),
    /** Lists the pending requests and running subscriptions: at most one for each app. */
    listCurrentRequests: (enterpriseId) => selectCurrent.all(enterpriseId),
    listRequests: (filter) => (filter.status ? selectStatusPage : selectPage).all(filter).map(toRequest),
    listOwnRequests: (filter) => selectOwnPage.all(filter).map(toRequest),
  };
}
