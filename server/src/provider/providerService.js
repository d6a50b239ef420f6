import { isWithinStaffedHours } from '@daybench/rules/provider/staffedHours';
import { ForbiddenError } from '../platform/errors.js';
import { createProviderStore } from './providerStore.js';

const DEFAULT_SETTINGS = { defaultCreditLimitCents: 0, paymentInstructions: '', staffedHours: [] };

/** The IT provider and its staff. Nothing is cached, because the admin command writes from another process. */
export function createProviderService({ database, clock, realtime, services }) {
  const store = createProviderStore(database);

  function findProvider() {
    const enterprise = services.enterprises.findProvider();
    if (!enterprise) return undefined;
    const { id, name, currency, timeZone } = enterprise;
    return { id, name, currency, timeZone, ...DEFAULT_SETTINGS, ...store.findSettings(id) };
  }

  function isStaffed() {
    const provider = findProvider();
    return Boolean(provider) && isWithinStaffedHours(provider, clock.now());
  }

  function listStaffIds() {
    return store.listStaff().map((member) => member.userId);
  }

  function listAdminIds() {
    return store
      .listStaff()
      .filter((member) => member.role === 'admin')
      .map((member) => member.userId);
  }

  function isAdmin(userId) {
    return store.findStaffMember(userId)?.role === 'admin';
  }

  function requireStaff(user) {
    const member = store.findStaffMember(user.id);
    if (!member) throw new ForbiddenError('providerStaffOnly');
    return member;
  }

  function requireAdmin(user) {
    if (!isAdmin(user.id)) throw new ForbiddenError('providerAdminOnly');
  }

  function viewProvider(user) {
    const provider = findProvider();
    if (!provider) return { provider: null };
    const { defaultCreditLimitCents, ...publicFields } = provider;
    const role = store.findStaffMember(user.id)?.role ?? null;
    return { provider: { ...(role === 'admin' ? provider : publicFields), role, isStaffed: isStaffed() } };
  }

  function saveSettings(changes) {
    store.saveSettings({ ...findProvider(), ...changes });
    realtime.publishEvent(listStaffIds(), 'provider.updated', {});
  }

  function updateSettings(user, changes) {
    requireAdmin(user);
    saveSettings(changes);
    return viewProvider(user);
  }

  return {
    /** Returns `{ userId, enterpriseId, role, name, avatarUrl }` for an agent or provider admin. */
    findStaffMember: store.findStaffMember,
    listStaff: store.listStaff,
    listStaffIds,
    listAdminIds,
    findProvider,
    isStaffed,
    isAdmin,
    requireStaff,
    requireAdmin,
    viewProvider,
    saveSettings,
    updateSettings,
  };
}
