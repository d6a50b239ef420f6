/** A result column for queries on `requests`: the JSON array of the approvers' names, in step order. */
export const APPROVER_NAMES_COLUMN = `(
  SELECT json_group_array(approvers.name ORDER BY step_order)
  FROM approval_steps JOIN users AS approvers ON approvers.id = approver_id WHERE request_id = requests.id
) AS approverNames`;

export function parseApproverNames(row) {
  return { ...row, approverNames: JSON.parse(row.approverNames) };
}

export function createApprovalStore(database) {
  const insertStep = database.prepare(`
    INSERT INTO approval_steps (request_id, enterprise_id, step_order, approver_id) VALUES (?, ?, ?, ?)`);
  const markSubmitted = database.prepare(
    'UPDATE requests SET submitted_at = ?, draft_approver_ids = NULL WHERE id = ?',
  );
  const updateDecision = database.prepare(`
    UPDATE approval_steps SET decision = :decision, comment = :comment, at = :at
    WHERE request_id = :requestId AND step_order = :order`);
  const updateApprover = database.prepare(`
    UPDATE approval_steps SET approver_id = :approverId WHERE request_id = :requestId AND step_order = :order`);
  const updateProgress = database.prepare(`
    UPDATE requests SET status = :status, current_step = :currentStep, decided_at = :decidedAt,
      current_approver_id = (
        SELECT approver_id FROM approval_steps
        WHERE request_id = :id AND step_order = :currentStep AND :status = 'pending')
    WHERE id = :id`);
  const countPending = database
    .prepare('SELECT count(*) FROM requests WHERE enterprise_id = ? AND current_approver_id = ?')
    .pluck();
  const selectLastApproverIds = database.prepare(`
    SELECT approver_id FROM approval_steps WHERE request_id = (
      SELECT id FROM requests WHERE enterprise_id = :enterpriseId AND requester_id = :userId
        AND status <> 'draft' AND type = ifnull(:type, type)
      ORDER BY id DESC LIMIT 1)
    ORDER BY step_order`);
  const selectWaitingRequests = database.prepare(`
    SELECT DISTINCT requests.id, users.name AS requesterName
    FROM approval_steps JOIN requests ON requests.id = request_id JOIN users ON users.id = requester_id
    WHERE approval_steps.enterprise_id = ? AND approver_id = ? AND decision = 'waiting' AND status = 'pending'`);

  function saveSubmission({ id, enterpriseId }, approverIds, submittedAt) {
    approverIds.forEach((approverId, index) => insertStep.run(id, enterpriseId, index + 1, approverId));
    markSubmitted.run(submittedAt, id);
    updateProgress.run({ id, status: 'pending', currentStep: 1, decidedAt: null });
  }

  return {
    saveSubmission,
    saveDecision: (step) => updateDecision.run(step),
    updateApprover: (step) => updateApprover.run(step),
    updateProgress: (request) => updateProgress.run(request),
    countPendingApprovals: (enterpriseId, userId) => countPending.get(enterpriseId, userId),
    /** The approvers of the user's latest submitted request of `type`, or of any type when that is null. */
    listLastApproverIds: (filter) => selectLastApproverIds.pluck().all(filter),
    listWaitingRequests: (enterpriseId, approverId) => selectWaitingRequests.all(enterpriseId, approverId),
  };
}
