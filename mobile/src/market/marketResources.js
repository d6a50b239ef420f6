import { useTranslation } from 'react-i18next';
import { loadAllPages } from '../api/allPages';
import { listMarketApps, listSubscriptionRequests } from '../api/marketApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

/** The server answers in the app's language, so each language has its own cache. */
function useMarketResource(name, load) {
  const { language } = useTranslation().i18n;
  const enterprise = useEnterprise();
  return useResource({
    key: [name, language],
    load: (page) => load(enterprise.id, page),
    refreshOn: ['subscription.updated'],
  });
}

export function useMarketApps() {
  return useMarketResource('marketApps', (enterpriseId) =>
    loadAllPages((page) => listMarketApps(enterpriseId, page)),
  );
}

export function useSubscriptionRequests() {
  return useMarketResource('subscriptionRequests', listSubscriptionRequests);
}
