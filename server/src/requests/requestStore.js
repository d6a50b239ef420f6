const SELECT_REQUESTS = `
  SELECT requests.id, enterprise_id AS enterpriseId, requester_id AS requesterId, users.name AS requesterName,
    users.avatar_url AS requesterAvatarUrl, type, subtype, start_at AS start, end_at AS "end", reason, status,
    first_half_day AS firstHalfDay, last_half_day AS lastHalfDay, current_step AS currentStep,
    requests.created_at AS createdAt, enterprises.time_zone AS timeZone
  FROM requests JOIN users ON users.id = requester_id JOIN enterprises ON enterprises.id = enterprise_id`;

const OWN_REQUEST_IDS =
  'SELECT id FROM requests WHERE enterprise_id = :enterpriseId AND requester_id = :userId';
const APPROVER_REQUEST_IDS = 'SELECT request_id FROM approval_steps WHERE approver_id = :userId';

const VIEW_CONDITIONS = {
  all: 'TRUE',
  pending: 'current_approver_id = :userId',
  submitted: 'requester_id = :userId',
  involved: `requests.id IN (${OWN_REQUEST_IDS} UNION ${APPROVER_REQUEST_IDS})`,
  done: `requests.id IN (
    ${OWN_REQUEST_IDS} AND status NOT IN ('draft', 'pending') UNION ${APPROVER_REQUEST_IDS} AND decision <> 'waiting')`,
};

export function createRequestStore(database) {
  const insertRequest = database.prepare(`
    INSERT INTO requests (id, enterprise_id, requester_id, type, subtype, start_at, end_at, first_half_day,
      last_half_day, reason, created_at)
    VALUES (:id, :enterpriseId, :requesterId, :type, :subtype, :start, :end, :firstHalfDay,
      :lastHalfDay, :reason, :createdAt)`);
  const insertStep = database.prepare(
    'INSERT INTO approval_steps (request_id, step_order, approver_id) VALUES (?, ?, ?)',
  );
  const selectRequest = database.prepare(`${SELECT_REQUESTS} WHERE requests.id = ?`);
  const selectSteps = database.prepare(`
    SELECT request_id AS requestId, step_order AS "order", approver_id AS approverId, users.name AS approverName,
      decision, comment, at
    FROM approval_steps JOIN users ON users.id = approver_id WHERE request_id = ? ORDER BY step_order`);
  const selectPageByView = Object.fromEntries(
    Object.entries(VIEW_CONDITIONS).map(([view, condition]) => [
      view,
      database.prepare(`
        ${SELECT_REQUESTS} WHERE enterprise_id = :enterpriseId AND requests.id < :beforeId AND ${condition}
        ORDER BY requests.id DESC LIMIT :limit + 1`),
    ]),
  );
  const countPending = database
    .prepare('SELECT count(*) FROM requests WHERE enterprise_id = ? AND current_approver_id = ?')
    .pluck();
  const updateStep = database.prepare(`
    UPDATE approval_steps SET decision = :decision, comment = :comment, at = :at
    WHERE request_id = :requestId AND step_order = :order`);
  const updateProgress = database.prepare(`
    UPDATE requests SET status = :status, current_step = :currentStep, current_approver_id = (
      SELECT approver_id FROM approval_steps
      WHERE request_id = :id AND step_order = :currentStep AND :status = 'pending')
    WHERE id = :id`);

  const addSteps = (row) => row && { ...row, steps: selectSteps.all(row.id) };

  return {
    insertRequest: (request) => insertRequest.run(request),
    insertSteps: (requestId, approverIds) =>
      approverIds.forEach((approverId, index) => insertStep.run(requestId, index + 1, approverId)),
    findRequest: (id) => addSteps(selectRequest.get(id)),
    listRequests: (view, filter) => selectPageByView[view].all(filter).map(addSteps),
    countPendingApprovals: (enterpriseId, userId) => countPending.get(enterpriseId, userId),
    saveDecision: (step) => updateStep.run(step),
    updateProgress: (progress) => updateProgress.run(progress),
  };
}
