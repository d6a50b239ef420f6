import { buildSearchText } from '@daybench/rules/searchText';
import { listAllFriends } from '../api/friendApi';
import { listMembers } from '../api/memberApi';
import { useDebouncedValue } from '../data/useDebouncedValue';
import { useResource } from '../data/useResource';

async function searchFriends(q) {
  const { items } = await listAllFriends('accepted');
  const term = buildSearchText([q]);
  return { items: items.filter(({ name }) => buildSearchText([name]).includes(term)), next: null };
}

/** A null `enterpriseId` searches the user's friends. */
export function useMemberSearch(enterpriseId, searchText) {
  const q = useDebouncedValue(searchText.trim());
  return useResource({
    key: ['members', enterpriseId, q],
    load: ({ cursor }) => (enterpriseId ? listMembers(enterpriseId, { q, cursor }) : searchFriends(q)),
    refreshOn: ['enterprise.updated', 'directory.updated', 'friend.updated'],
    isTransient: q !== '',
  });
}
