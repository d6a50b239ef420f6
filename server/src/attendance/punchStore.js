const SELECT_PUNCHES = `
  SELECT id, enterprise_id AS enterpriseId, user_id AS userId, at, work_day AS workDay, kind, lat, lng, note,
    distance_m AS distanceM, in_fence AS inFence, is_field AS isField
  FROM punches`;

function toPunch(row) {
  return { ...row, inFence: Boolean(row.inFence), isField: Boolean(row.isField) };
}

export function createPunchStore(database) {
  const insertPunch = database.prepare(`
    INSERT INTO punches (id, enterprise_id, user_id, at, work_day, kind, lat, lng, note, distance_m, in_fence, is_field)
    VALUES (:id, :enterpriseId, :userId, :at, :workDay, :kind, :lat, :lng, :note, :distanceM, :inFence, :isField)`);
  const selectDay = database.prepare(`
    ${SELECT_PUNCHES} WHERE enterprise_id = ? AND user_id = ? AND work_day = ? ORDER BY at, id`);
  const selectEnterprisePage = database.prepare(`
    ${SELECT_PUNCHES} WHERE enterprise_id = :enterpriseId AND id < :beforeId ORDER BY id DESC LIMIT :limit + 1`);
  const selectUserPage = database.prepare(`
    ${SELECT_PUNCHES} WHERE enterprise_id = :enterpriseId AND user_id = :userId AND id < :beforeId
    ORDER BY id DESC LIMIT :limit + 1`);

  return {
    insertPunch: (punch) =>
      insertPunch.run({ ...punch, inFence: Number(punch.inFence), isField: Number(punch.isField) }),
    listDayPunches: (enterpriseId, userId, workDay) =>
      selectDay.all(enterpriseId, userId, workDay).map(toPunch),
    listPunches: (filter) => (filter.userId ? selectUserPage : selectEnterprisePage).all(filter).map(toPunch),
  };
}
