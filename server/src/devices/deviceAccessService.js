import { ForbiddenError, NotFoundError } from '../platform/errors.js';

/**
 * Who may see and change devices and alerts. A `subject` is `{ enterpriseId, deviceId, deviceName, ownerId }`,
 * where `deviceId` and `ownerId` are null for an alert on a device that is not in the register.
 */
export function createDeviceAccessService({ services }) {
  /** True for an admin, and for provider staff once an admin lets the provider monitor. */
  function canManage(user, enterpriseId) {
    if (services.members.findMember(enterpriseId, user.id)?.role === 'admin') return true;
    return (
      services.monitoring.isProviderAllowed(enterpriseId) &&
      Boolean(services.provider.findStaffMember(user.id))
    );
  }

  /** Returns `{ isManager }` for a manager or a member, and throws 404 for anyone else. */
  function requireListAccess(user, enterpriseId) {
    const isManager = canManage(user, enterpriseId);
    if (!isManager) services.members.requireMember(user, enterpriseId);
    return { isManager };
  }

  function requireManager(user, enterpriseId) {
    if (!requireListAccess(user, enterpriseId).isManager) throw new ForbiddenError('adminOnly');
  }

  function listActiveIds(enterpriseId, userIds) {
    return userIds.filter((userId) => userId && services.members.findMember(enterpriseId, userId));
  }

  /** The device's owner, and everyone with an open ticket for it. */
  function listRequesterIds({ enterpriseId, deviceId, deviceName, ownerId }) {
    const ticketRequesterIds = services.deviceTickets.listOpenRequesterIds(enterpriseId, {
      deviceId,
      deviceName,
    });
    return listActiveIds(enterpriseId, [ownerId, ...ticketRequesterIds]);
  }

  function canSeeThroughTicket(user, { enterpriseId, deviceId, deviceName }) {
    return (
      Boolean(services.provider.findStaffMember(user.id)) &&
      services.deviceTickets.canSeeDeviceThroughTicket(user, enterpriseId, { deviceId, deviceName })
    );
  }

  /** Returns `{ canEdit }`, and throws 404 unless `user` may see `subject`. */
  function requireViewer(user, subject) {
    const canEdit = canManage(user, subject.enterpriseId);
    if (!canEdit && !listRequesterIds(subject).includes(user.id) && !canSeeThroughTicket(user, subject))
      throw new NotFoundError();
    return { canEdit };
  }

  function listViewerIds(subject) {
    const isProviderAllowed = services.monitoring.isProviderAllowed(subject.enterpriseId);
    return [
      ...services.members.listAdminIds(subject.enterpriseId),
      ...listRequesterIds(subject),
      ...services.provider
        .listStaffIds()
        .filter((id) => isProviderAllowed || canSeeThroughTicket({ id }, subject)),
    ];
  }

  return { requireListAccess, requireManager, requireViewer, listRequesterIds, listViewerIds };
}
