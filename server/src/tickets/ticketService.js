import { getShortfallCents } from '@daybench/rules/ledger/shortfall';
import { toIso } from '@daybench/rules/time';
import { FieldError } from '../platform/errors.js';
import { toIndexedText } from '../platform/fullTextSearch.js';
import { createId } from '../platform/ids.js';
import { buildPage, decodeCursor } from '../platform/paging.js';
import { createTicketStore } from './ticketStore.js';

/** The store's view for a member who is not an admin, and so sees only their own tickets. */
const MEMBER_VIEWS = { all: 'mine', mine: 'mine', active: 'mineActive' };

export function createTicketService({ database, clock, services }) {
  const store = createTicketStore(database);

  services.files.defineAccessRule('ticket', (user, ticketId) =>
    services.ticketAccess.canSeeTicket(user.id, store.findTicket(ticketId)),
  );

  function createTicket(user, enterpriseId, { photos = [], deviceId = null, stationId = null, ...input }) {
    services.members.requireMember(user, enterpriseId);
    if (deviceId && !services.devices.findDevice(enterpriseId, deviceId)) {
      throw new FieldError('deviceId', 'ticketDeviceUnknown');
    }
    if (stationId && !services.stations.findStation(stationId)) {
      throw new FieldError('stationId', 'ticketStationUnknown');
    }

    const id = createId();
    store.insertTicket({
      ...input,
      id,
      enterpriseId,
      requesterId: user.id,
      deviceId,
      stationId,
      address: input.mode === 'onsite' ? input.address : null,
      createdAt: toIso(clock.now()),
    });
    services.files.setAttachedFiles(user, {
      recordType: 'ticket',
      recordId: id,
      fileIds: photos,
      fieldPath: 'photos',
    });

    const ticket = store.findTicket(id);
    const { number, device, problem, enterpriseName, requesterName } = ticket;
    store.indexTicket(
      number,
      toIndexedText([number, device, problem, enterpriseName, requesterName].join(' ')),
    );
    return services.ticketChanges.applyChange(ticket, { ...user, side: 'customer' }, { event: 'created' });
  }

  function viewTicket(user, ticketId, locale) {
    const ticket = services.ticketAccess.requireVisibleTicket(user, ticketId);
    const viewerRoles = services.ticketAccess.listActingRoles(user.id, ticket);
    const files = services.files.listAttachedFiles('ticket', ticketId);
    const isPayer = ticket.status === 'quoted' && viewerRoles.includes('customer');
    return {
      ...ticket,
      viewerRoles,
      stationName: services.stations.findStation(ticket.stationId, locale)?.name ?? null,
      canSeeDevice: services.deviceTickets.canSeeTicketDevice(user, ticket),
      photos: files.map((file) => file.id),
      files,
      shortfallCents: isPayer
        ? getShortfallCents(services.accounts.getAccount(ticket.enterpriseId), ticket.quoteCents)
        : null,
      log: services.ticketLog.listEntries(ticketId, locale),
    };
  }

  function listTickets(user, enterpriseId, { view, cursor, limit }) {
    const { role } = services.members.requireMember(user, enterpriseId);
    const [beforeNumber] = decodeCursor(cursor, [Number.MAX_SAFE_INTEGER]);
    const filter = { enterpriseId, userId: user.id, beforeNumber, limit };
    const rows = store.listTickets(role === 'admin' ? view : MEMBER_VIEWS[view], filter);
    return buildPage(rows, limit, (row) => [row.number]);
  }

  return { findTicket: store.findTicket, createTicket, viewTicket, listTickets };
}
