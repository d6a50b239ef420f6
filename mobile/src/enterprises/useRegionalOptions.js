import { listCurrencies, listTimeZones } from '../api/enterpriseApi';
import { useResource } from '../data/useResource';

const LOADERS = { timeZone: listTimeZones, currency: listCurrencies };

/** `kind` is 'timeZone' or 'currency'. */
export function useRegionalOptions(kind, query) {
  return useResource({
    key: ['regionalOptions', kind, query],
    load: ({ cursor }) => LOADERS[kind]({ q: query, cursor }),
    isTransient: true,
  });
}
