import { getExternalContact, getTeam, listDepartments } from '../api/directoryApi';
import { getMember } from '../api/memberApi';
import { useDebouncedValue } from '../data/useDebouncedValue';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

export const DIRECTORY_EVENTS = ['directory.updated', 'enterprise.updated'];

/** A resource of the selected enterprise. `load(enterpriseId, { cursor })` resolves with a record or a page. */
export function useDirectoryResource(key, load, options) {
  const enterprise = useEnterprise();
  return useResource({
    key,
    load: (page) => load(enterprise.id, page),
    refreshOn: DIRECTORY_EVENTS,
    ...options,
  });
}

/** Like useDirectoryResource, for a list that `searchText` filters. */
export function useDirectorySearch(name, load, searchText, options) {
  const q = useDebouncedValue(searchText.trim());
  return useDirectoryResource([name, q], (enterpriseId, page) => load(enterpriseId, { ...page, q }), {
    isTransient: q !== '',
    ...options,
  });
}

export function useDepartments(options) {
  return useDirectoryResource(['departments'], listDepartments, options);
}

export function useMember(userId, options) {
  return useDirectoryResource(['member', userId], (enterpriseId) => getMember(enterpriseId, userId), options);
}

export function useTeam(teamId, options) {
  return useDirectoryResource(['team', teamId], () => getTeam(teamId), options);
}

export function useExternalContact(contactId, options) {
  return useDirectoryResource(['externalContact', contactId], () => getExternalContact(contactId), options);
}
