import { idSchema } from '@daybench/rules/commonSchemas';
import * as z from 'zod';
import { localizedTextSchema } from '../catalogs/localizedText.js';
import { pageArray } from '../platform/paging.js';
import { createSubscriptionStore } from './subscriptionStore.js';

const marketAppSchema = z.object({
  id: idSchema,
  name: localizedTextSchema,
  description: localizedTextSchema,
  scope: localizedTextSchema,
  category: z
    .enum(['documents', 'finance', 'people', 'sales', 'operations', 'security', 'other'])
    .default('other'),
  url: z.url({ protocol: /^https?$/ }).optional(),
});

function localizeApp({ name, description, scope, ...app }, locale) {
  return { ...app, name: name[locale], description: description[locale], scope: scope[locale] };
}

/** The catalog of third-party apps. */
export function createMarketService({ database, services }) {
  const store = createSubscriptionStore(database);
  services.catalogs.defineCatalog('market-apps', marketAppSchema);
  const getApps = () => services.catalogs.getCatalog('market-apps');

  function listApps(query, locale) {
    const { items, next } = pageArray(getApps(), query);
    return { items: items.map((app) => localizeApp(app, locale)), next };
  }

  /** Adds each app's `status` in the enterprise. Only admins get the `requestId` behind it. */
  function listEnterpriseApps(user, enterpriseId, query, locale) {
    const isAdmin = services.members.requireMember(user, enterpriseId).role === 'admin';
    const requestsByAppId = new Map(
      store.listCurrentRequests(enterpriseId).map((request) => [request.appId, request]),
    );

    function addStatus(app) {
      const request = requestsByAppId.get(app.id);
      if (!request) return { ...app, status: 'available' };
      return {
        ...app,
        status: request.status === 'approved' ? 'subscribed' : 'pending',
        ...(isAdmin && { requestId: request.id }),
      };
    }

    const { items, next } = listApps(query, locale);
    return { items: items.map(addStatus), next };
  }

  return { findApp: (appId) => getApps().find(({ id }) => id === appId), listApps, listEnterpriseApps };
}
