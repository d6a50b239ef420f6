import { createDeviceTicketStore } from './deviceTicketStore.js';

const DEVICE_HISTORY_LIMIT = 50;

/** What devices, alerts and recommendations need to know about tickets. A `device` is `{ deviceId, deviceName }`. */
export function createDeviceTicketService({ database, services }) {
  const store = createDeviceTicketStore(database);

  function listDeviceTickets(user, deviceId) {
    return store
      .listLatestTickets(deviceId, DEVICE_HISTORY_LIMIT)
      .filter((ticket) => services.ticketAccess.canSeeTicket(user.id, ticket));
  }

  function listOpenRequesterIds(enterpriseId, device) {
    const activeParties = store.listParties(enterpriseId, device).filter((parties) => parties.isActive);
    return [...new Set(activeParties.map((parties) => parties.requesterId))];
  }

  /** Provider staff keep this access while they see the ticket. A requester has it only until the ticket ends. */
  function canSeeDeviceThroughTicket(user, enterpriseId, device) {
    const isStaff = Boolean(services.provider.findStaffMember(user.id));
    return store
      .listParties(enterpriseId, device)
      .some(
        (parties) => (isStaff || parties.isActive) && services.ticketAccess.canSeeTicket(user.id, parties),
      );
  }

  return {
    listDeviceTickets,
    listOpenRequesterIds,
    canSeeDeviceThroughTicket,
    listOpenTicketDevices: store.listOpenTicketDevices,
    countTicketsByDevice: store.countTicketsByDevice,
  };
}
