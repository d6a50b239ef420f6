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
  const prepareMemberList = (condition) =>
    database.prepare(`
      SELECT user_id AS userId, users.name, users.avatar_url AS avatarUrl, memberships.status = 'active' AS isActive
      FROM shift_assignments AS assignment
      CROSS JOIN memberships USING (enterprise_id, user_id) CROSS JOIN users ON users.id = user_id
      WHERE enterprise_id = ? AND ${condition} AND effective_date = (
        SELECT max(effective_date) FROM shift_assignments
        WHERE enterprise_id = assignment.enterprise_id AND user_id = assignment.user_id)
      ORDER BY users.search_text`);
  const selectShiftMembers = prepareMemberList('shift_id = ?');
  const selectExemptMembers = prepareMemberList('is_exempt');

  return {
    saveShift: (shift) => upsertShift.run(shift),
    deleteShift: (id) => deleteShift.run(id),
    findShift: (id) => selectById.get(id),
    findShiftByName: (enterpriseId, name) => selectByName.get(enterpriseId, name),
    listShifts: (filter) => selectPage.all(filter),
    countShifts: (enterpriseId) => countShifts.get(enterpriseId),
    listShiftMembers: ({ enterpriseId, id }) => selectShiftMembers.all(enterpriseId, id),
    listExemptMembers: (enterpriseId) => selectExemptMembers.all(enterpriseId),
  };
}
