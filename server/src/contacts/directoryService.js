import { pageByName } from '../members/nameSearch.js';
import { createDirectoryStore } from './directoryStore.js';

export function createDirectoryService({ database, services }) {
  const store = createDirectoryStore(database);

  /** One search over members, departments, teams, external contacts and the caller's friends. */
  function searchDirectory(user, enterpriseId, query) {
    services.members.requireMember(user, enterpriseId);
    return pageByName(query, (page) => store.searchEntries({ ...page, enterpriseId, userId: user.id }));
  }

  function publishDirectoryUpdate(enterpriseId) {
    services.broadcasts.broadcastEvent(enterpriseId, 'directory.updated', { enterpriseId });
  }

  return { searchDirectory, publishDirectoryUpdate };
}
