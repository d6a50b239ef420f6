import { APPROVER_NAMES_COLUMN, parseApproverNames } from './approvalStore.js';

const SELECT_BY_WORK_DAY = `
  SELECT id, requester_id AS userId, subtype, work_day AS date, start_at AS start, end_at AS "end", reason,
    ${APPROVER_NAMES_COLUMN}
  FROM requests
  WHERE enterprise_id = :enterpriseId AND work_day BETWEEN :firstDate AND :lastDate
    AND status IN (SELECT value FROM json_each(:statuses))`;

/** Reads the requests of `type`, 'overtime' or 'correction', each of which belongs to one work day. */
export function createWorkDayRequestStore(database, type) {
  // Partial indexes name a type, so with a bound `type` SQLite would plan the query again at every call.
  const selectOfType = `${SELECT_BY_WORK_DAY} AND type = '${type}'`;
  const selectForEnterprise = database.prepare(`${selectOfType} ORDER BY work_day`);
  const selectForUser = database.prepare(`${selectOfType} AND requester_id = :userId ORDER BY work_day`);

  /** `filter` is `{ enterpriseId, userId, firstDate, lastDate }`. Without `userId`, everyone's are listed. */
  function listRequests(filter, statuses) {
    const statement = filter.userId ? selectForUser : selectForEnterprise;
    return statement.all({ ...filter, statuses: JSON.stringify(statuses) }).map(parseApproverNames);
  }

  return { listRequests };
}
