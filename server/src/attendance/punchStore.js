const SELECT_PUNCHES = `
  SELECT id, enterprise_id AS enterpriseId, user_id AS userId, at, work_day AS workDay, kind, lat, lng, note,
    distance_m AS distanceM, in_fence AS inFence, is_field AS isField, request_id AS requestId
  FROM punches`;
const MEMBER_DATE_RANGE = `
  WHERE enterprise_id = :enterpriseId AND user_id = :userId AND work_day BETWEEN :firstDate AND :lastDate
  ORDER BY work_day, at`;

function toPunch(row) {
  return row && { ...row, inFence: Boolean(row.inFence), isField: Boolean(row.isField) };
}

export function createPunchStore(database) {
  const insertPunch = database.prepare(`
    INSERT INTO punches (id, enterprise_id, user_id, at, work_day, kind, lat, lng, note, distance_m, in_fence,
      is_field, client_id, request_id)
    VALUES (:id, :enterpriseId, :userId, :at, :workDay, :kind, :lat, :lng, :note, :distanceM, :inFence,
      :isField, :clientId, :requestId)`);
  const selectByClientId = database.prepare(`
    ${SELECT_PUNCHES} WHERE enterprise_id = ? AND user_id = ? AND client_id = ?`);
  const selectRange = database.prepare(`${SELECT_PUNCHES} ${MEMBER_DATE_RANGE}, id`);
  const selectRangeTimes = database
    .prepare(`SELECT work_day, at, kind, is_field FROM punches ${MEMBER_DATE_RANGE}`)
    .raw();
  const selectFirstInstant = database
    .prepare('SELECT at FROM punches WHERE enterprise_id = ? AND request_id IS NULL ORDER BY id LIMIT 1')
    .pluck();
  const selectEnterprisePage = database.prepare(`
    ${SELECT_PUNCHES} WHERE enterprise_id = :enterpriseId AND id < :beforeId ORDER BY id DESC LIMIT :limit + 1`);
  const selectUserPage = database.prepare(`
    ${SELECT_PUNCHES} WHERE enterprise_id = :enterpriseId AND user_id = :userId AND id < :beforeId
    ORDER BY id DESC LIMIT :limit + 1`);

  return {
    insertPunch: (punch, clientId = null) =>
      insertPunch.run({ ...punch, clientId, inFence: Number(punch.inFence), isField: Number(punch.isField) }),
    findByClientId: (enterpriseId, userId, clientId) =>
      toPunch(selectByClientId.get(enterpriseId, userId, clientId)),
    listMemberPunches: (filter) => selectRange.all(filter).map(toPunch),
    /** Only the fields that the figures need, read from the index alone. */
    listMemberPunchTimes: (filter) =>
      selectRangeTimes.all(filter).map(([workDay, at, kind, isField]) => ({ workDay, at, kind, isField })),
    /** Ignores corrections: a backdated one must not turn colleagues' earlier days into absences. */
    findFirstPunchInstant: (enterpriseId) => selectFirstInstant.get(enterpriseId),
    listPunches: (filter) => (filter.userId ? selectUserPage : selectEnterprisePage).all(filter).map(toPunch),
  };
}
