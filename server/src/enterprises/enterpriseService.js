import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@daybench/rules/enterprises/enterpriseSchemas';
import { HOUR_MS, MINUTE_MS, toIso } from '@daybench/rules/time';
import { ConflictError, FieldError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createRateLimiter } from '../platform/rateLimiter.js';
import { createEnterpriseStore } from './enterpriseStore.js';

// 0, O, 1 and I are left out, because they are easily confused.
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function createEnterpriseService({ database, clock, hooks, services }) {
  const store = createEnterpriseStore(database);
  const creationLimiter = createRateLimiter(clock, { capacity: 200, refillIntervalMs: HOUR_MS });
  const userGuessLimiter = createRateLimiter(clock, { capacity: 10, refillIntervalMs: 5 * MINUTE_MS });
  const addressGuessLimiter = createRateLimiter(clock, { capacity: 200, refillIntervalMs: MINUTE_MS });

  function generateInviteCode() {
    const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
    const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
    return store.findByInviteCode(inviteCode) ? generateInviteCode() : inviteCode;
  }

  /** The enterprise as `user` may see it. */
  function viewEnterprise(user, enterpriseId) {
    const { role, title, departmentId } = services.members.requireMember(user, enterpriseId);
    const { inviteCode, ...enterprise } = store.getEnterprise(enterpriseId);
    return {
      ...enterprise,
      ...services.workSchedules.getCurrentHours(enterpriseId),
      ...(role === 'admin' && { inviteCode }),
      memberCount: services.members.countMembers(enterpriseId),
      role,
      title,
      departmentId,
    };
  }

  function listEnterprises(user, query) {
    return pageNewestFirst(
      query,
      (page) => store.listForUser({ userId: user.id, ...page }),
      ({ id }) => viewEnterprise(user, id),
    );
  }

  /** Tells members to reload the enterprise, its rules and its member list. */
  function publishEnterpriseUpdate(enterpriseId) {
    services.broadcasts.broadcastEvent(enterpriseId, 'enterprise.updated', { id: enterpriseId });
  }

  function createEnterprise(user, input) {
    creationLimiter.consumeToken(user.id);
    const id = createId();
    store.insertEnterprise({ ...input, id, inviteCode: generateInviteCode(), createdAt: toIso(clock.now()) });
    services.workSchedules.createDefaultHours(id);
    services.members.addMember(id, user, 'admin');
    return viewEnterprise(user, id);
  }

  function joinEnterprise(user, inviteCode, clientAddress) {
    userGuessLimiter.consumeToken(user.id);
    addressGuessLimiter.consumeToken(clientAddress);
    const enterprise = store.findByInviteCode(inviteCode);
    if (!enterprise) throw new FieldError('inviteCode', 'unknownInviteCode');
    userGuessLimiter.refundToken(user.id);
    addressGuessLimiter.refundToken(clientAddress);
    if (!services.members.findMember(enterprise.id, user.id))
      services.members.addMember(enterprise.id, user, 'member');
    return viewEnterprise(user, enterprise.id);
  }

  function saveChanges(user, enterpriseId, changes) {
    services.members.requireAdmin(user, enterpriseId);
    store.updateEnterprise({ ...store.getEnterprise(enterpriseId), ...changes });
    publishEnterpriseUpdate(enterpriseId);
    return viewEnterprise(user, enterpriseId);
  }

  function updateEnterprise(user, enterpriseId, changes) {
    services.workSchedules.updateHours(user, enterpriseId, changes);
    // The ledger adds up amounts in the provider's currency.
    const { isProvider, currency } = store.getEnterprise(enterpriseId);
    if (isProvider && changes.currency && changes.currency !== currency)
      throw new FieldError('currency', 'providerCurrencyFixed');
    return saveChanges(user, enterpriseId, changes);
  }

  /** The records stay, with nobody left who can see them. A listener refuses while money is held or owed. */
  function closeEnterprise(user, enterpriseId) {
    services.members.requireAdmin(user, enterpriseId);
    if (services.members.countMembers(enterpriseId) > 1) throw new ConflictError('enterpriseHasMembers');
    hooks.emit('enterprise.closing', { enterpriseId });
    services.memberships.deactivateMember(enterpriseId, user.id);
    const closedAt = toIso(clock.now());
    store.markClosed(enterpriseId, closedAt);
    return { id: enterpriseId, closedAt };
  }

  function markAsProvider(enterpriseId) {
    const provider = store.findProvider();
    if (provider && provider.id !== enterpriseId)
      throw new ConflictError('providerExists', { name: provider.name });
    store.markAsProvider(enterpriseId);
    publishEnterpriseUpdate(enterpriseId);
  }

  return {
    // These four check no access, and are for other services and the operator's commands.
    getEnterprise: store.getEnterprise,
    findByInviteCode: store.findByInviteCode,
    findProvider: store.findProvider,
    listOpenEnterprises: store.listOpenEnterprises,
    viewEnterprise,
    listEnterprises,
    createEnterprise,
    joinEnterprise,
    updateEnterprise,
    closeEnterprise,
    replaceInviteCode: (user, enterpriseId) =>
      saveChanges(user, enterpriseId, { inviteCode: generateInviteCode() }),
    disableInviteCode: (user, enterpriseId) => saveChanges(user, enterpriseId, { inviteCode: null }),
    markAsProvider,
    publishEnterpriseUpdate,
  };
}
