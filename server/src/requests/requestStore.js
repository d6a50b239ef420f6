const SELECT_REQUESTS = `
  SELECT requests.id, enterprise_id AS enterpriseId, requester_id AS requesterId, users.name AS requesterName,
    users.avatar_url AS requesterAvatarUrl, type, subtype, start_at AS start, end_at AS "end", reason, status,
    first_half_day AS firstHalfDay, last_half_day AS lastHalfDay, work_day AS workDay, items,
    amount_cents AS amountCents, requests.currency, current_step AS currentStep, requests.created_at AS createdAt,
    submitted_at AS submittedAt, decided_at AS decidedAt, reimbursed_at AS reimbursedAt,
    enterprises.time_zone AS timeZone, (
      SELECT json_group_array(json_object('requestId', request_id, 'order', step_order, 'approverId', approver_id,
        'approverName', approvers.name, 'decision', decision, 'comment', comment, 'at', at) ORDER BY step_order)
      FROM approval_steps JOIN users AS approvers ON approvers.id = approver_id WHERE request_id = requests.id
    ) AS steps
  FROM requests JOIN users ON users.id = requester_id JOIN enterprises ON enterprises.id = enterprise_id`;

const TYPE_FIELD_DEFAULTS = {
  firstHalfDay: null,
  lastHalfDay: null,
  workDay: null,
  amountCents: null,
  currency: null,
};

function parseRow(row) {
  return row && { ...row, items: JSON.parse(row.items), steps: JSON.parse(row.steps) };
}

export function createRequestStore(database) {
  const upsertDraft = database.prepare(`
    INSERT INTO requests (id, enterprise_id, requester_id, created_at, type, subtype, start_at, end_at, reason,
      first_half_day, last_half_day, work_day, items, amount_cents, currency, draft_approver_ids)
    VALUES (:id, :enterpriseId, :requesterId, :createdAt, :type, :subtype, :start, :end, :reason,
      :firstHalfDay, :lastHalfDay, :workDay, :items, :amountCents, :currency, :approverIds)
    ON CONFLICT (id) DO UPDATE SET type = :type, subtype = :subtype, start_at = :start, end_at = :end,
      reason = :reason, first_half_day = :firstHalfDay, last_half_day = :lastHalfDay, work_day = :workDay,
      items = :items, amount_cents = :amountCents, currency = :currency, draft_approver_ids = :approverIds`);
  const deleteDraft = database.prepare("DELETE FROM requests WHERE id = ? AND status = 'draft'");
  const selectRequest = database.prepare(`${SELECT_REQUESTS} WHERE requests.id = ?`);
  const selectRequests = database.prepare(`
    ${SELECT_REQUESTS} JOIN (SELECT key AS position, value AS listed_id FROM json_each(?)) ON listed_id = requests.id
    ORDER BY position`);
  const selectDraftApproverIds = database
    .prepare('SELECT draft_approver_ids FROM requests WHERE id = ?')
    .pluck();
  const selectDraftIds = database
    .prepare("SELECT id FROM requests WHERE enterprise_id = ? AND requester_id = ? AND status = 'draft'")
    .pluck();

  function saveDraft({ items, approverIds, ...fields }) {
    upsertDraft.run({
      ...TYPE_FIELD_DEFAULTS,
      ...fields,
      items: items ? JSON.stringify(items) : null,
      approverIds: JSON.stringify(approverIds),
    });
  }

  return {
    saveDraft,
    deleteDraft: (id) => deleteDraft.run(id),
    findRequest: (id) => parseRow(selectRequest.get(id)),
    /** Returns the requests in the order of `ids`. */
    listRequests: (ids) => selectRequests.all(JSON.stringify(ids)).map(parseRow),
    listDraftIds: (enterpriseId, userId) => selectDraftIds.all(enterpriseId, userId),
    listDraftApproverIds: (id) => JSON.parse(selectDraftApproverIds.get(id)),
  };
}
