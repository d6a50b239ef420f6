import { buildTermsCondition } from './nameSearch.js';

const FROM_MEMBERS = `
  FROM memberships JOIN users ON users.id = user_id LEFT JOIN departments ON departments.id = department_id
  WHERE memberships.enterprise_id = :enterpriseId`;
// A former member's e-mail address and phone number are no longer the enterprise's to see.
const CARD_COLUMNS = `
  user_id AS userId, memberships.enterprise_id AS enterpriseId, users.name, users.avatar_url AS avatarUrl,
  iif(status = 'active', users.email, NULL) AS email, iif(status = 'active', users.phone, NULL) AS phone,
  role, title, department_id AS departmentId, departments.name AS departmentName, status, left_at AS leftAt`;

export function createMemberCardStore(database) {
  const preparePage = ({ condition, sortKey = 'sort_key' }) =>
    database.prepare(`
      SELECT ${CARD_COLUMNS}, ${sortKey} AS sortKey ${FROM_MEMBERS} AND ${condition}
        AND (${sortKey}, user_id) > (:afterSortKey, :afterId)
        AND ${buildTermsCondition(`${sortKey} || ' ' || title_search_text`)}
      ORDER BY ${sortKey}, user_id LIMIT :limit + 1`);
  const selectPage = preparePage({ condition: "status = 'active'" });
  const selectDepartmentPage = preparePage({
    condition: "status = 'active' AND department_id IS :departmentId",
  });
  // A plain condition on status would make the planner read every active member too.
  const selectFormerPage = preparePage({
    condition:
      "user_id IN (SELECT user_id FROM memberships WHERE enterprise_id = :enterpriseId AND status = 'left')",
    sortKey: 'users.name_search_text',
  });
  const selectCard = database.prepare(`SELECT ${CARD_COLUMNS} ${FROM_MEMBERS} AND user_id = :userId`);
  const selectHistory = database.prepare(`
    SELECT user_id AS userId, users.name, users.avatar_url AS avatarUrl, title, departments.name AS departmentName,
      status, joined_at AS joinedAt, left_at AS leftAt
    ${FROM_MEMBERS} AND user_id = :userId`);
  const selectEarlierPeriods = database.prepare(`
    SELECT joined_at AS joinedAt, left_at AS leftAt FROM membership_periods
    WHERE enterprise_id = ? AND user_id = ? ORDER BY joined_at`);
  const selectIdsByName = database
    .prepare('SELECT user_id FROM memberships WHERE enterprise_id = ? ORDER BY sort_key, user_id')
    .pluck();
  const selectIdPage = database
    .prepare(
      'SELECT user_id FROM memberships WHERE enterprise_id = ? AND user_id > ? ORDER BY user_id LIMIT ? + 1',
    )
    .pluck();

  function findMemberHistory(enterpriseId, userId) {
    const row = selectHistory.get({ enterpriseId, userId });
    if (!row) return undefined;
    const { joinedAt, leftAt, ...member } = row;
    return { ...member, periods: [...selectEarlierPeriods.all(enterpriseId, userId), { joinedAt, leftAt }] };
  }

  return {
    findCard: (enterpriseId, userId) => selectCard.get({ enterpriseId, userId }),
    listMembers: (filter) => selectPage.all(filter),
    listDepartmentMembers: (filter) => selectDepartmentPage.all(filter),
    listFormerMembers: (filter) => selectFormerPage.all(filter),
    findMemberHistory,
    listPresentAndFormerIds: (enterpriseId) => selectIdsByName.all(enterpriseId),
    pagePresentAndFormerIds: (enterpriseId, afterUserId, limit) =>
      selectIdPage.all(enterpriseId, afterUserId, limit),
  };
}
