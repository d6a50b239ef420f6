import { buildSearchText } from '@daybench/rules/searchText';

const FROM_ACTIVE_MEMBERSHIPS = "FROM memberships WHERE enterprise_id = ? AND status = 'active'";
const KEY_CONDITION = 'enterprise_id = :enterpriseId AND user_id = :userId';

export function createMemberStore(database) {
  const archivePeriod = database.prepare(`
    INSERT INTO membership_periods (enterprise_id, user_id, joined_at, left_at)
    SELECT enterprise_id, user_id, joined_at, left_at FROM memberships WHERE ${KEY_CONDITION} AND status = 'left'`);
  const upsertMember = database.prepare(`
    INSERT INTO memberships (enterprise_id, user_id, role, status, joined_at)
    VALUES (:enterpriseId, :userId, :role, 'active', :joinedAt)
    ON CONFLICT DO UPDATE SET role = :role, status = 'active', joined_at = :joinedAt, left_at = NULL`);
  const deactivateMember = database.prepare(`
    UPDATE memberships SET status = 'left', left_at = :leftAt WHERE ${KEY_CONDITION}`);
  const updateMember = database.prepare(`
    UPDATE memberships
    SET role = :role, title = :title, title_search_text = :titleSearchText, department_id = :departmentId
    WHERE ${KEY_CONDITION}`);
  const selectActiveMember = database.prepare(`
    SELECT user_id AS userId, role, title, department_id AS departmentId, joined_at AS joinedAt
    ${FROM_ACTIVE_MEMBERSHIPS} AND user_id = ?`);
  const selectMemberIds = database.prepare(`SELECT user_id ${FROM_ACTIVE_MEMBERSHIPS}`).pluck();
  const selectAdminIds = database
    .prepare(`SELECT user_id ${FROM_ACTIVE_MEMBERSHIPS} AND role = 'admin'`)
    .pluck();
  const countMembers = database.prepare(`SELECT count(*) ${FROM_ACTIVE_MEMBERSHIPS}`).pluck();
  const selectEnterpriseIds = database
    .prepare("SELECT enterprise_id FROM memberships WHERE user_id = ? AND status = 'active'")
    .pluck();
  const selectSharedEnterprise = database.prepare(`
    SELECT 1 FROM memberships AS viewer JOIN memberships AS other USING (enterprise_id)
    WHERE viewer.user_id = ? AND viewer.status = 'active' AND other.user_id = ?`);

  function activateMember(membership) {
    archivePeriod.run(membership);
    upsertMember.run(membership);
  }

  return {
    activateMember,
    deactivateMember: (membership) => deactivateMember.run(membership),
    updateMember: ({ title, ...membership }) =>
      updateMember.run({ ...membership, title: title || null, titleSearchText: buildSearchText([title]) }),
    findActiveMember: (enterpriseId, userId) => selectActiveMember.get(enterpriseId, userId),
    listMemberIds: (enterpriseId) => selectMemberIds.all(enterpriseId),
    listAdminIds: (enterpriseId) => selectAdminIds.all(enterpriseId),
    countMembers: (enterpriseId) => countMembers.get(enterpriseId),
    listEnterpriseIds: (userId) => selectEnterpriseIds.all(userId),
    isPresentOrFormerColleague: (viewerId, userId) => Boolean(selectSharedEnterprise.get(viewerId, userId)),
  };
}
