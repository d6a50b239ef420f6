import { getZonedDate } from '@daybench/rules/time';
import { getMemberAllowances, listAllowances } from '../api/allowanceApi';
import { useDebouncedValue } from '../data/useDebouncedValue';
import { useResource } from '../data/useResource';
import { getNow } from '../session/serverClock';
import { useEnterprise } from '../session/sessionStore';

const refreshOn = ['allowance.updated', 'request.updated', 'enterprise.updated'];

export function getCurrentYear(timeZone) {
  return Number(getZonedDate(getNow(), timeZone).slice(0, 4));
}

export function useAllowances(year, searchText) {
  const enterprise = useEnterprise();
  const q = useDebouncedValue(searchText.trim());
  return useResource({
    key: ['allowances', year, q],
    load: ({ cursor }) => listAllowances(enterprise.id, { year, q, cursor }),
    refreshOn,
    isTransient: q !== '',
  });
}

export function useMemberAllowances(userId, year) {
  const enterprise = useEnterprise();
  return useResource({
    key: ['memberAllowances', userId, year],
    load: () => getMemberAllowances(enterprise.id, userId, year),
    refreshOn,
  });
}
