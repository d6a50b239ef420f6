import { NO_DEPARTMENT } from '@daybench/rules/members/memberSchemas';
import {
  getExternalContact,
  getTeam,
  listDepartments,
  listExternalContacts,
  listTeams,
  searchDirectory,
} from '../api/directoryApi';
import { listSentInvitations } from '../api/invitationApi';
import { getMember, listFormerMembers, listHandoverItems, listMembers } from '../api/memberApi';
import { useDebouncedValue } from '../data/useDebouncedValue';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

const DIRECTORY_EVENTS = ['directory.updated', 'enterprise.updated'];

/** A resource of the selected enterprise. `load(enterpriseId, { cursor })` resolves with a record or a page. */
function useDirectoryResource(key, load, options) {
  const enterprise = useEnterprise();
  return useResource({
    key,
    load: (page) => load(enterprise.id, page),
    refreshOn: DIRECTORY_EVENTS,
    ...options,
  });
}

/** Like useDirectoryResource, for a list that `searchText` filters. */
function useSearchableResource(name, load, searchText, options) {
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

export function useTeams() {
  return useDirectoryResource(['teams'], listTeams);
}

export function useExternalContacts() {
  return useDirectoryResource(['externalContacts'], listExternalContacts);
}

/** A null `departmentId` lists the members who are in no department. */
export function useDepartmentMembers(departmentId) {
  return useDirectoryResource(['departmentMembers', departmentId], (enterpriseId, page) =>
    listMembers(enterpriseId, { ...page, departmentId: departmentId ?? NO_DEPARTMENT }),
  );
}

export function useHandoverItems(userId) {
  return useDirectoryResource(['handover', userId], (enterpriseId) =>
    listHandoverItems(enterpriseId, userId),
  );
}

export function useDirectorySearch(searchText) {
  return useSearchableResource('directory', searchDirectory, searchText);
}

export function useMembers({ isFormer, searchText }) {
  const [name, load] = isFormer ? ['formerMembers', listFormerMembers] : ['activeMembers', listMembers];
  return useSearchableResource(name, load, searchText);
}

export function useSentInvitations(searchText) {
  return useSearchableResource('sentInvitations', listSentInvitations, searchText, {
    refreshOn: ['invitation.updated', ...DIRECTORY_EVENTS],
  });
}
