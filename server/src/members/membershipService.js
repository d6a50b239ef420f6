import { toIso } from '@daybench/rules/time';
import { ConflictError, FieldError } from '../platform/errors.js';
import { createMemberStore } from './memberStore.js';

/** Changes to an existing membership: role, title, department, leaving, removal and readmission. */
export function createMembershipService({ database, clock, hooks, services }) {
  const store = createMemberStore(database);
  const getEnterpriseName = (enterpriseId) => services.enterprises.getEnterprise(enterpriseId).name;

  function assertNotOnlyAdmin(enterpriseId, member) {
    if (member.role === 'admin' && store.listAdminIds(enterpriseId).length === 1)
      throw new ConflictError('onlyAdmin', { enterprise: getEnterpriseName(enterpriseId) });
  }

  /** Saves `changes` to an active membership. Checks no access and publishes no event. */
  function applyChanges(enterpriseId, userId, changes) {
    const member = store.findActiveMember(enterpriseId, userId);
    store.updateMember({ ...member, ...changes, enterpriseId });
    if (changes.role && changes.role !== member.role)
      hooks.emit('member.roleChanged', { enterpriseId, userId, role: changes.role });
  }

  function updateMember(user, enterpriseId, userId, changes) {
    const isOwnTitleChange = userId === user.id && Object.keys(changes).every((field) => field === 'title');
    if (!isOwnTitleChange) services.members.requireAdmin(user, enterpriseId);
    const member = services.members.requireMember({ id: userId }, enterpriseId);
    if (changes.role && changes.role !== 'admin') assertNotOnlyAdmin(enterpriseId, member);
    if (changes.role === 'agent' && !services.enterprises.getEnterprise(enterpriseId).isProvider) {
      throw new FieldError('role', 'agentOutsideProvider');
    }
    services.departments.assertDepartment(enterpriseId, changes.departmentId, 'departmentId');
    applyChanges(enterpriseId, userId, changes);
    services.enterprises.publishEnterpriseUpdate(enterpriseId);
    return services.members.findCard(enterpriseId, userId);
  }

  /** Ends a membership without the only-admin rule. */
  function deactivateMember(enterpriseId, userId) {
    // Published first, so that the leaver is still among the recipients.
    services.enterprises.publishEnterpriseUpdate(enterpriseId);
    store.deactivateMember({ enterpriseId, userId, leftAt: toIso(clock.now()) });
    hooks.emit('member.left', { enterpriseId, userId });
  }

  function endMembership(user, enterpriseId, userId) {
    assertNotOnlyAdmin(enterpriseId, services.members.requireMember({ id: userId }, enterpriseId));
    deactivateMember(enterpriseId, userId);
    services.handover.notifyAdmins(user, enterpriseId, userId);
    return services.members.findCard(enterpriseId, userId);
  }

  function removeMember(user, enterpriseId, userId) {
    services.members.requireAdmin(user, enterpriseId);
    // The removed person may know the current code.
    if (services.enterprises.getEnterprise(enterpriseId).inviteCode) {
      services.enterprises.replaceInviteCode(user, enterpriseId);
    }
    return endMembership(user, enterpriseId, userId);
  }

  /** Restores the department and title, but not the role. */
  function readmitMember(user, enterpriseId, userId) {
    services.members.requireAdmin(user, enterpriseId);
    if (services.members.viewMember(user, enterpriseId, userId).status === 'active')
      throw new ConflictError('alreadyMember');
    if (services.users.isDeleted(userId)) throw new ConflictError('accountDeleted');
    services.members.addMember(enterpriseId, services.users.getUser(userId), 'member');
    services.notifications.notifyUsers({
      userIds: [userId],
      enterpriseId,
      type: 'memberReadmitted',
      values: { name: user.name, enterprise: getEnterpriseName(enterpriseId) },
      path: '/',
    });
    return services.members.findCard(enterpriseId, userId);
  }

  /** The operator's action: makes `user` an admin, whether or not they are a member yet. */
  function appointAdmin(enterpriseId, user) {
    if (store.findActiveMember(enterpriseId, user.id)) applyChanges(enterpriseId, user.id, { role: 'admin' });
    else services.members.addMember(enterpriseId, user, 'admin');
    services.notifications.notifyUsers({
      userIds: store.listAdminIds(enterpriseId),
      enterpriseId,
      type: 'adminAppointed',
      values: { name: user.name || user.email || user.phone, enterprise: getEnterpriseName(enterpriseId) },
      path: `/members/${user.id}`,
      mailCategory: 'invitations',
    });
  }

  return {
    applyChanges,
    deactivateMember,
    appointAdmin,
    updateMember,
    removeMember,
    readmitMember,
    leaveEnterprise: (user, enterpriseId) => endMembership(user, enterpriseId, user.id),
  };
}
