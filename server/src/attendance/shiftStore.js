const SELECT_SHIFTS = 'SELECT id, enterprise_id AS enterpriseId, name FROM shifts';

export function createShiftStore(database) {
  const upsertShift = database.prepare(`
    INSERT INTO shifts (id, enterprise_id, name) VALUES (:id, :enterpriseId, :name)
    ON CONFLICT (id) DO UPDATE SET name = :name`);
  const deleteShift = database.prepare('DELETE FROM shifts WHERE id = ?');
  const selectById = database.prepare(`${SELECT_SHIFTS} WHERE id = ?`);
  const selectByName = database.prepare(
    `${SELECT_SHIFTS} WHERE enterprise_id = ? AND name = ? COLLATE NOCASE`,
  );
  const selectPage = database.prepare(`
    ${SELECT_SHIFTS} WHERE enterprise_id = :enterpriseId AND id < :beforeId ORDER BY id DESC LIMIT :limit + 1`);
  const countShifts = database.prepare('SELECT count(*) FROM shifts WHERE enterprise_id = ?').pluck();
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const selectCurrentAssignments = database.prepare(`
    SELECT user_id AS userId, users.name, users.avatar_url AS avatarUrl, shift_id AS shiftId,
      is_exempt AS isExempt, memberships.status = 'active' AS isActive, max(effective_date) AS effectiveDate
    FROM shift_assignments JOIN memberships USING (enterprise_id, user_id) JOIN users ON users.id = user_id
    WHERE enterprise_id = ? GROUP BY user_id ORDER BY users.search_text`);

  return {
    saveShift: (shift) => upsertShift.run(shift),
    deleteShift: (id) => deleteShift.run(id),
    findShift: (id) => selectById.get(id),
    findShiftByName: (enterpriseId, name) => selectByName.get(enterpriseId, name),
    listShifts: (filter) => selectPage.all(filter),
    countShifts: (enterpriseId) => countShifts.get(enterpriseId),
    listCurrentAssignments: (enterpriseId) => selectCurrentAssignments.all(enterpriseId),
  };
}
