import { listMembers } from '../api/memberApi';
import { useDebouncedValue } from '../data/useDebouncedValue';
import { useResource } from '../data/useResource';

export function useMemberSearch(enterpriseId, searchText) {
  const q = useDebouncedValue(searchText.trim());
  return useResource({
    key: ['members', enterpriseId, q],
    load: ({ cursor }) => listMembers(enterpriseId, { q, cursor }),
    refreshOn: ['enterprise.updated'],
    isTransient: q !== '',
  });
}
