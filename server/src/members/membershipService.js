import { toIso } from '@daybench/rules/time';
import { ConflictError, FieldError } from '../platform/errors.js';
import { createMemberStore } from './memberStore.js';

/** Changes to an existing membership: role, title, leaving and removal. */
export function createMembershipService({ database, clock, hooks, services }) {
  const store = createMemberStore(database);

  function assertNotOnlyAdmin(enterpriseId, member) {
    if (member.role === 'admin' && store.listAdminIds(enterpriseId).length === 1)
      throw new ConflictError('onlyAdmin');
  }

  function updateMember(user, enterpriseId, userId, changes) {
    const isOwnTitleChange = userId === user.id && Object.keys(changes).every((field) => field === 'title');
    if (!isOwnTitleChange) services.members.requireAdmin(user, enterpriseId);
    const member = services.members.requireMember({ id: userId }, enterpriseId);
    if (changes.role && changes.role !== 'admin') assertNotOnlyAdmin(enterpriseId, member);
    if (changes.role === 'agent' && !services.enterprises.getEnterprise(enterpriseId).isProvider) {
      throw new FieldError('role', 'agentOutsideProvider');
    }
    store.updateMember({ ...member, ...changes, enterpriseId });
    services.enterprises.publishEnterpriseUpdate(enterpriseId);
    return store.getMemberCard(enterpriseId, userId);
  }

  function endMembership(enterpriseId, userId) {
    assertNotOnlyAdmin(enterpriseId, services.members.requireMember({ id: userId }, enterpriseId));
    // Published first, so that the leaver is still among the recipients.
    services.enterprises.publishEnterpriseUpdate(enterpriseId);
    store.deactivateMember({ enterpriseId, userId, leftAt: toIso(clock.now()) });
    hooks.emit('member.left', { enterpriseId, userId });
    return store.getMemberCard(enterpriseId, userId);
  }

  function removeMember(user, enterpriseId, userId) {
    services.members.requireAdmin(user, enterpriseId);
    // The removed person may know the current code.
    if (services.enterprises.getEnterprise(enterpriseId).inviteCode) {
      services.enterprises.replaceInviteCode(user, enterpriseId);
    }
    return endMembership(enterpriseId, userId);
  }

  return {
    updateMember,
    removeMember,
    leaveEnterprise: (user, enterpriseId) => endMembership(enterpriseId, user.id),
  };
}
