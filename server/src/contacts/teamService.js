import { pageByName } from '../members/nameSearch.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { createTeamStore } from './teamStore.js';

const MAX_TEAM_COUNT = 1000;

function toChatSource({ id, name, memberIds }) {
  return { sourceType: 'team', sourceId: id, title: name, memberIds };
}

export function createTeamService({ database, hooks, services }) {
  const store = createTeamStore(database);

  hooks.on('member.left', ({ enterpriseId, userId }) => store.removeFromAllTeams(enterpriseId, userId));

  function listTeams(user, enterpriseId, query) {
    services.members.requireMember(user, enterpriseId);
    return pageByName(query, (page) => store.listTeams({ ...page, enterpriseId }));
  }

  function viewTeam(user, teamId) {
    const team = store.findTeam(teamId);
    if (!team) throw new NotFoundError();
    services.members.requireMember(user, team.enterpriseId);
    return team;
  }

  function saveTeam(team) {
    services.members.assertActiveMembers(team.enterpriseId, team.memberIds, 'memberIds');
    store.saveTeam(team);
    services.directory.publishDirectoryUpdate(team.enterpriseId);
    return store.findTeam(team.id);
  }

  function createTeam(user, enterpriseId, input) {
    services.members.requireAdmin(user, enterpriseId);
    if (store.countTeams(enterpriseId) >= MAX_TEAM_COUNT)
      throw new ConflictError('tooManyTeams', { limit: MAX_TEAM_COUNT });
    return saveTeam({ description: '', ...input, id: createId(), enterpriseId });
  }

  function updateTeam(user, teamId, changes) {
    const previous = viewTeam(user, teamId);
    services.members.requireAdmin(user, previous.enterpriseId);
    const team = saveTeam({ ...previous, ...changes });
    services.chats.syncSourceChat(toChatSource(team));
    return team;
  }

  function deleteTeam(user, teamId) {
    const team = viewTeam(user, teamId);
    services.members.requireAdmin(user, team.enterpriseId);
    store.deleteTeam(teamId);
    services.chats.syncSourceChat(toChatSource({ ...team, memberIds: [] }));
    services.directory.publishDirectoryUpdate(team.enterpriseId);
    return team;
  }

  function openTeamChat(user, teamId) {
    const team = viewTeam(user, teamId);
    if (!team.memberIds.includes(user.id)) throw new ForbiddenError('teamMembersOnly');
    const chatId = services.chats.openSourceChat({
      ...toChatSource(team),
      enterpriseId: team.enterpriseId,
      ownerId: user.id,
      path: `/teams/${teamId}`,
    });
    return services.chats.viewChat(user, chatId);
  }

  return { listTeams, viewTeam, createTeam, updateTeam, deleteTeam, openTeamChat };
}
