import { listStatement } from '../api/ledgerApi';
import { useResource } from '../data/useResource';

/** `data.account` holds the balances, and `items` the statement's lines, newest first. */
export function useStatement(enterpriseId) {
  return useResource({
    key: ['statement', enterpriseId],
    load: ({ cursor }) => listStatement(enterpriseId, { cursor }),
    refreshOn: ['account.updated', 'provider.updated'],
  });
}
