const CARD_COLUMNS = `
  user_id AS userId, enterprise_id AS enterpriseId, users.name, users.email, users.phone,
  users.avatar_url AS avatarUrl, role, title, status`;
const FROM_ACTIVE_MEMBERSHIPS = "FROM memberships WHERE enterprise_id = ? AND status = 'active'";

export function createMemberStore(database) {
  const activateMember = database.prepare(`
    INSERT INTO memberships (enterprise_id, user_id, role, status, joined_at)
    VALUES (:enterpriseId, :userId, :role, 'active', :joinedAt)
    ON CONFLICT DO UPDATE SET role = :role, status = 'active', joined_at = :joinedAt, left_at = NULL`);
  const deactivateMember = database.prepare(`
    UPDATE memberships SET status = 'left', left_at = :leftAt
    WHERE enterprise_id = :enterpriseId AND user_id = :userId`);
  const updateMember = database.prepare(`
    UPDATE memberships SET role = :role, title = :title WHERE enterprise_id = :enterpriseId AND user_id = :userId`);
  const selectActiveMember = database.prepare(`
    SELECT user_id AS userId, role, title, joined_at AS joinedAt ${FROM_ACTIVE_MEMBERSHIPS} AND user_id = ?`);
  const selectMemberIds = database.prepare(`SELECT user_id ${FROM_ACTIVE_MEMBERSHIPS}`).pluck();
  const selectAdminIds = database
    .prepare(`SELECT user_id ${FROM_ACTIVE_MEMBERSHIPS} AND role = 'admin'`)
    .pluck();
  const countMembers = database.prepare(`SELECT count(*) ${FROM_ACTIVE_MEMBERSHIPS}`).pluck();
  const selectCard = database.prepare(`
    SELECT ${CARD_COLUMNS} FROM memberships JOIN users ON users.id = user_id
    WHERE enterprise_id = ? AND user_id = ?`);
  const selectPage = database.prepare(`
    SELECT ${CARD_COLUMNS}, users.search_text AS sortKey FROM memberships JOIN users ON users.id = user_id
    WHERE enterprise_id = :enterpriseId AND status = 'active'
      AND (users.search_text, user_id) > (:afterSortKey, :afterUserId)
      AND NOT EXISTS (SELECT 1 FROM json_each(:terms) WHERE instr(users.search_text, value) = 0)
    ORDER BY users.search_text, user_id LIMIT :limit + 1`);

  return {
    activateMember: (membership) => activateMember.run(membership),
    deactivateMember: (membership) => deactivateMember.run(membership),
    updateMember: (membership) => updateMember.run(membership),
    findActiveMember: (enterpriseId, userId) => selectActiveMember.get(enterpriseId, userId),
    listMemberIds: (enterpriseId) => selectMemberIds.all(enterpriseId),
    listAdminIds: (enterpriseId) => selectAdminIds.all(enterpriseId),
    countMembers: (enterpriseId) => countMembers.get(enterpriseId),
    getMemberCard: (enterpriseId, userId) => selectCard.get(enterpriseId, userId),
    listMembers: (filter) => selectPage.all({ ...filter, terms: JSON.stringify(filter.terms) }),
  };
}
