import { createDeviceTicketStore } from './deviceTicketStore.js';

const DEVICE_HISTORY_LIMIT = 50;

/** What devices, alerts and recommendations need to know about tickets. A `device` is `{ deviceId, deviceName }`. */
export function createDeviceTicketService({ database, services }) {
  const store = createDeviceTicketStore(database);

  function listDeviceTickets(user, { enterpriseId, deviceId, deviceName }) {
    return store
      .listLatestTickets(enterpriseId, { deviceId, deviceName }, DEVICE_HISTORY_LIMIT)
      .filter((ticket) => services.ticketAccess.canSeeTicket(user.id, ticket));
  }

  function listOpenRequesterIds(enterpriseId, device) {
    const activeParties = store.listParties(enterpriseId, device).filter((parties) => parties.isActive);
    return [...new Set(activeParties.map((parties) => parties.requesterId))];
  }

  function canSeeDeviceThroughTicket(user, enterpriseId, device) {
    return store
      .listParties(enterpriseId, device)
      .some((parties) => services.ticketAccess.canSeeTicket(user.id, parties));
  }

  /** Whether `user`, who sees `ticket`, can open its device. A requester's access ends with the ticket. */
  function canSeeTicketDevice(user, { enterpriseId, deviceId, endedAt }) {
    const device = deviceId && services.devices.findDevice(enterpriseId, deviceId);
    if (!device) return false;
    const isAdmin = services.members.findMember(enterpriseId, user.id)?.role === 'admin';
    const isStaff = Boolean(services.provider.findStaffMember(user.id));
    return isAdmin || isStaff || device.ownerId === user.id || !endedAt;
  }

  return {
    listDeviceTickets,
    listOpenRequesterIds,
    canSeeDeviceThroughTicket,
    canSeeTicketDevice,
    listOpenTicketDevices: store.listOpenTicketDevices,
    countTicketsByDevice: store.countTicketsByDevice,
  };
}
