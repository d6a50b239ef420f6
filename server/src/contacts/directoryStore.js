import { buildTermsCondition } from '../members/nameSearch.js';

function buildMatchCondition(sortKey, id, searchedText = sortKey) {
  return `(${sortKey}, ${id}) > (:afterSortKey, :afterId) AND ${buildTermsCondition(searchedText)}`;
}

export function createDirectoryStore(database) {
  // A friend matches by name only, because friends may not see each other's addresses.
  const selectEntries = database.prepare(`
    SELECT 'member' AS kind, user_id AS id, users.name, avatar_url AS avatarUrl,
      concat_ws(' · ', title, departments.name) AS detail, sort_key AS sortKey
    FROM memberships JOIN users ON users.id = user_id LEFT JOIN departments ON departments.id = department_id
    WHERE memberships.enterprise_id = :enterpriseId AND status = 'active'
      AND ${buildMatchCondition('sort_key', 'user_id', "sort_key || ' ' || title_search_text")}
    UNION ALL
    SELECT 'department', id, name, NULL, '', search_text FROM departments
    WHERE enterprise_id = :enterpriseId AND ${buildMatchCondition('search_text', 'id')}
    UNION ALL
    SELECT 'team', id, name, NULL, '', search_text FROM teams
    WHERE enterprise_id = :enterpriseId AND ${buildMatchCondition('search_text', 'id')}
    UNION ALL
    SELECT 'external', id, name, NULL, company, search_text FROM external_contacts
    WHERE enterprise_id = :enterpriseId AND ${buildMatchCondition('search_text', 'id')}
    UNION ALL
    SELECT 'friend', friend_id, name, avatar_url, '', name_search_text
    FROM friendships JOIN users ON users.id = friend_id
    WHERE user_id = :userId AND status = 'accepted' AND ${buildMatchCondition('name_search_text', 'friend_id')}
      AND NOT EXISTS (
        SELECT 1 FROM memberships WHERE enterprise_id = :enterpriseId AND user_id = friend_id AND status = 'active')
    ORDER BY sortKey, id LIMIT :limit + 1`);

  return { searchEntries: (filter) => selectEntries.all(filter) };
}
