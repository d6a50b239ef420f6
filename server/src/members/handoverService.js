import { ConflictError, FieldError } from '../platform/errors.js';

/** A member's waiting approval steps, tasks and tickets. Their own areas list and transfer them, through hooks. */
export function createHandoverService({ hooks, services }) {
  const listItems = (enterpriseId, userId) => hooks.emit('handover.list', { enterpriseId, userId }).flat();

  function viewHandover(user, enterpriseId, userId) {
    services.members.requireAdmin(user, enterpriseId);
    services.members.viewMember(user, enterpriseId, userId);
    return { items: listItems(enterpriseId, userId), next: null };
  }

  function transferItem(user, enterpriseId, fromUserId, { kind, id, toUserId, reason }) {
    const { items } = viewHandover(user, enterpriseId, fromUserId);
    services.members.assertActiveMembers(enterpriseId, [toUserId], 'toUserId');
    if (toUserId === fromUserId) throw new FieldError('toUserId', 'handoverToSamePerson');
    const item = items.find((candidate) => candidate.kind === kind && candidate.id === id);
    if (!item) throw new ConflictError();
    hooks.emit('handover.transfer', { user, enterpriseId, fromUserId, toUserId, kind, id, reason });
    return { ...item, toUserId };
  }

  /** `user` ended the membership of `leaverId`, and is told only when there is work to hand over. */
  function notifyAdmins(user, enterpriseId, leaverId) {
    const count = listItems(enterpriseId, leaverId).length;
    services.notifications.notifyUsers({
      userIds: services.members.listAdminIds(enterpriseId).filter((id) => count > 0 || id !== user.id),
      enterpriseId,
      type: count > 0 ? 'handoverNeeded' : 'memberLeft',
      values: {
        name: services.users.getUser(leaverId).name,
        enterprise: services.enterprises.getEnterprise(enterpriseId).name,
        count,
      },
      path: `/admin/members/${leaverId}`,
    });
  }

  return { viewHandover, transferItem, notifyAdmins };
}
