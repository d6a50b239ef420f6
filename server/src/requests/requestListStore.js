const OWN_REQUESTS = `
  SELECT id FROM requests WHERE enterprise_id = :enterpriseId AND requester_id = :userId AND id < :beforeId
    AND type = ifnull(:type, type)`;
const APPROVER_REQUESTS = `
  SELECT request_id FROM approval_steps JOIN requests ON requests.id = request_id
  WHERE approval_steps.enterprise_id = :enterpriseId AND approver_id = :userId AND request_id < :beforeId
    AND type = ifnull(:type, type)`;
const ENTERPRISE_REQUESTS = `
  SELECT id FROM requests WHERE enterprise_id = :enterpriseId AND id < :beforeId
    AND (status <> 'draft' OR requester_id = :userId)`;

// Both sides of each UNION are read in index order, so SQLite merges them without sorting.
const LIST_QUERIES = {
  pending: `${ENTERPRISE_REQUESTS} AND current_approver_id = :userId AND type = ifnull(:type, type)`,
  submitted: OWN_REQUESTS,
  done: `${OWN_REQUESTS} AND status NOT IN ('draft', 'pending') UNION ${APPROVER_REQUESTS} AND decision <> 'waiting'`,
  involved: `${OWN_REQUESTS} UNION ${APPROVER_REQUESTS}`,
  enterprise: ENTERPRISE_REQUESTS,
  enterpriseByType: `${ENTERPRISE_REQUESTS} AND type = :type`,
};

export function createRequestListStore(database) {
  const selectPageByName = Object.fromEntries(
    Object.entries(LIST_QUERIES).map(([listName, query]) => [
      listName,
      database.prepare(`${query} ORDER BY 1 DESC LIMIT :limit + 1`),
    ]),
  );

  return {
    /** Returns rows of `{ id }`, newest first. `listName` is a key of LIST_QUERIES. */
    selectPage: (listName, filter) => selectPageByName[listName].all(filter),
  };
}
