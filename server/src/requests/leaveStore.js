import { APPROVER_NAMES_COLUMN, parseApproverNames } from './approvalStore.js';

const LEAVE_COLUMNS = 'requester_id AS userId, first_half_day AS firstHalfDay, last_half_day AS lastHalfDay';
const OVERLAPS_RANGE = `
  requests.enterprise_id = :enterpriseId AND type = 'leave'
  AND last_half_day >= :firstHalfDay AND first_half_day <= :lastHalfDay`;
const SELECT_APPROVED_LEAVE = `
  SELECT id, subtype, ${LEAVE_COLUMNS}, ${APPROVER_NAMES_COLUMN}
  FROM requests WHERE ${OVERLAPS_RANGE} AND status = 'approved'`;

export function createLeaveStore(database) {
  const selectApproved = database.prepare(SELECT_APPROVED_LEAVE);
  const selectUserApproved = database.prepare(`${SELECT_APPROVED_LEAVE} AND requester_id = :userId`);
  const selectActive = database.prepare(`
    SELECT ${LEAVE_COLUMNS}, subtype, status FROM requests
    WHERE ${OVERLAPS_RANGE} AND requester_id = :requesterId AND status IN ('pending', 'approved')`);
  // Pending leave is listed only if the viewer may see that request.
  const selectAbsences = database.prepare(`
    SELECT ${LEAVE_COLUMNS}, users.name, users.avatar_url AS avatarUrl, requests.status
    FROM requests JOIN users ON users.id = requester_id
    WHERE ${OVERLAPS_RANGE} AND requester_id <> :requesterId
      AND EXISTS (SELECT 1 FROM memberships
        WHERE enterprise_id = :enterpriseId AND user_id = requester_id AND status = 'active')
      AND (requests.status = 'approved' OR requests.status = 'pending' AND (
        :viewerRole = 'admin' OR requester_id = :viewerId
        OR EXISTS (SELECT 1 FROM approval_steps WHERE request_id = requests.id AND approver_id = :viewerId)))
    ORDER BY last_half_day`);

  return {
    listApprovedLeave: (filter) =>
      (filter.userId ? selectUserApproved : selectApproved).all(filter).map(parseApproverNames),
    /** The pending and approved leave of `filter.requesterId`. */
    listActiveLeave: (filter) => selectActive.all(filter),
    listAbsences: (filter) => selectAbsences.all(filter),
  };
}
