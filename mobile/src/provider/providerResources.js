import {
  getMetrics,
  getProvider,
  getQueueCounts,
  listAgents,
  listCustomers,
  listQueue,
} from '../api/providerApi';
import { useDebouncedValue } from '../data/useDebouncedValue';
import { useResource } from '../data/useResource';

const refreshOn = ['ticket.updated', 'enterprise.updated'];

/** `data.provider` is null until the operator has marked one. Its `role` is the viewer's, if they are staff. */
export function useProvider({ needsFreshData } = {}) {
  return useResource({
    key: ['provider'],
    load: getProvider,
    refreshOn: ['provider.updated', 'enterprise.updated'],
    needsFreshData,
  });
}

export function useQueue(view, searchText) {
  const q = useDebouncedValue(searchText.trim());
  return useResource({
    key: ['ticketQueue', view, q],
    load: ({ cursor }) => listQueue({ view, q, cursor }),
    refreshOn,
    isTransient: q !== '',
  });
}

export function useQueueCounts() {
  return useResource({ key: ['ticketQueueCounts'], load: getQueueCounts, refreshOn });
}

export function useAgents() {
  return useResource({ key: ['providerAgents'], load: listAgents, refreshOn });
}

export function useMetrics() {
  return useResource({ key: ['providerMetrics'], load: getMetrics, refreshOn });
}

export function useCustomers(searchText) {
  const q = useDebouncedValue(searchText.trim());
  return useResource({
    key: ['providerCustomers', q],
    load: ({ cursor }) => listCustomers({ q, cursor }),
    refreshOn: ['account.updated', 'provider.updated'],
    isTransient: q !== '',
  });
}
