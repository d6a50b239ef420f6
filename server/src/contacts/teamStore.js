import { buildSearchText } from '@daybench/rules/searchText';
import { buildTermsCondition } from '../members/nameSearch.js';

const COLUMNS = `
  id, enterprise_id AS enterpriseId, name, description,
  (SELECT count(*) FROM team_members WHERE team_id = teams.id) AS memberCount`;

export function createTeamStore(database) {
  const upsertTeam = database.prepare(`
    INSERT INTO teams (id, enterprise_id, name, description, search_text)
    VALUES (:id, :enterpriseId, :name, :description, :searchText)
    ON CONFLICT DO UPDATE SET name = :name, description = :description, search_text = :searchText`);
  const deleteTeam = database.prepare('DELETE FROM teams WHERE id = ?');
  const insertMember = database.prepare('INSERT INTO team_members (team_id, user_id) VALUES (?, ?)');
  const deleteMembers = database.prepare('DELETE FROM team_members WHERE team_id = ?');
  const deleteFromAllTeams = database.prepare(`
    DELETE FROM team_members WHERE (SELECT enterprise_id FROM teams WHERE id = team_id) = ? AND user_id = ?`);
  const selectById = database.prepare(`SELECT ${COLUMNS} FROM teams WHERE id = ?`);
  const countTeams = database.prepare('SELECT count(*) FROM teams WHERE enterprise_id = ?').pluck();
  const selectPage = database.prepare(`
    SELECT ${COLUMNS}, search_text AS sortKey FROM teams
    WHERE enterprise_id = :enterpriseId AND (search_text, id) > (:afterSortKey, :afterId)
      AND ${buildTermsCondition('search_text')}
    ORDER BY search_text, id LIMIT :limit + 1`);
  // CROSS JOIN keeps SQLite from walking the whole enterprise in name order.
  const selectMembers = database.prepare(`
    SELECT user_id AS userId, name, avatar_url AS avatarUrl, title
    FROM team_members CROSS JOIN memberships USING (user_id) JOIN users ON users.id = user_id
    WHERE team_id = :id AND enterprise_id = :enterpriseId ORDER BY sort_key`);

  function saveTeam(team) {
    upsertTeam.run({ ...team, searchText: buildSearchText([team.name]) });
    deleteMembers.run(team.id);
    for (const userId of team.memberIds) insertMember.run(team.id, userId);
  }

  function findTeam(id) {
    const team = selectById.get(id);
    if (!team) return undefined;
    const members = selectMembers.all(team);
    return { ...team, members, memberIds: members.map(({ userId }) => userId) };
  }

  return {
    saveTeam,
    findTeam,
    deleteTeam: (id) => deleteTeam.run(id),
    removeFromAllTeams: (enterpriseId, userId) => deleteFromAllTeams.run(enterpriseId, userId),
    countTeams: (enterpriseId) => countTeams.get(enterpriseId),
    listTeams: (filter) => selectPage.all(filter),
  };
}
