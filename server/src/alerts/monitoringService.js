import { hash, randomBytes } from 'node:crypto';
import { toIso } from '@daybench/rules/time';
import { ApiError } from '../platform/errors.js';
import { createRateLimiter } from '../platform/rateLimiter.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createMonitoringStore } from './monitoringStore.js';

const hashToken = (token) => hash('sha256', token, 'base64url');

/** Who may report an enterprise's alerts: the holders of its alert token, and the provider. */
export function createMonitoringService({ database, clock, hooks, realtime, services }) {
  const store = createMonitoringStore(database);
  const hookLimiter = createRateLimiter(clock, { capacity: 5000, refillIntervalMs: 20 });

  hooks.on('enterprise.closing', ({ enterpriseId }) => store.deleteSettings(enterpriseId));

  function viewSettings(user, enterpriseId) {
    services.members.requireAdmin(user, enterpriseId);
    return store.getSettings(enterpriseId);
  }

  function updateSettings(user, enterpriseId, { isProviderAllowed }) {
    services.members.requireAdmin(user, enterpriseId);
    store.saveProviderAccess(enterpriseId, isProviderAllowed);
    const userIds = [...services.members.listAdminIds(enterpriseId), ...services.provider.listStaffIds()];
    realtime.publishEvent(userIds, 'monitoring.updated', { id: enterpriseId });
    return store.getSettings(enterpriseId);
  }

  /** Returns the new token, of which only the hash is stored. */
  function replaceToken(user, enterpriseId) {
    services.members.requireAdmin(user, enterpriseId);
    const token = randomBytes(32).toString('base64url');
    store.saveToken({ enterpriseId, tokenHash: hashToken(token), createdAt: toIso(clock.now()) });
    return { token };
  }

  function revokeToken(user, enterpriseId) {
    services.members.requireAdmin(user, enterpriseId);
    store.saveToken({ enterpriseId, tokenHash: null, createdAt: null });
    return store.getSettings(enterpriseId);
  }

  /** Returns the id of the enterprise that `token` belongs to, or throws 401. */
  function requireEnterpriseId(token) {
    const enterpriseId = store.findEnterpriseId(hashToken(token));
    if (!enterpriseId) throw new ApiError(401, 'invalidAlertToken');
    return enterpriseId;
  }

  /** Like requireEnterpriseId, and records the use of `token`. Call inside `write`. */
  function authenticateHook(token) {
    const enterpriseId = requireEnterpriseId(token);
    store.updateTokenUsedAt(enterpriseId, toIso(clock.now()));
    return enterpriseId;
  }

  function listMonitoredEnterprises(user, query) {
    if (!services.provider.findStaffMember(user.id)) return { items: [], next: null };
    return pageNewestFirst(query, store.listMonitoredEnterprises);
  }

  return {
    isProviderAllowed: (enterpriseId) => store.getSettings(enterpriseId).isProviderAllowed,
    viewSettings,
    updateSettings,
    replaceToken,
    revokeToken,
    admitHook: (token) => hookLimiter.consumeToken(requireEnterpriseId(token)),
    authenticateHook,
    listMonitoredEnterprises,
  };
}
