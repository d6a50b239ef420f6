import { toIso } from '@daybench/rules/time';
import { getTranslator } from '../platform/translator.js';
import { createTicketLogStore } from './ticketLogStore.js';

/** The actor of what no person did, such as the automatic release. */
export const SYSTEM_ACTOR = { id: null, name: 'Daybench', side: null };

const toRecordId = (ticketId, sequence) => `${ticketId}/${sequence}`;

/** A ticket's append-only log. An entry stores an event and its values, and is translated when read. */
export function createTicketLogService({ database, clock, services }) {
  const store = createTicketLogStore(database);

  services.files.defineAccessRule('ticketLog', (user, recordId) => {
    const [ticketId] = recordId.split('/');
    return services.ticketAccess.canSeeTicket(user.id, services.tickets.findTicket(ticketId));
  });

  /** `actor` is `{ id, name, side }`. */
  function appendEntry(ticketId, actor, { event, values = {}, comment, photos = [] }) {
    const sequence = store.appendEntry({
      ticketId,
      at: toIso(clock.now()),
      actorId: actor.id,
      side: actor.side,
      event,
      values,
      comment: comment || null,
    });
    services.files.setAttachedFiles(actor, {
      recordType: 'ticketLog',
      recordId: toRecordId(ticketId, sequence),
      fileIds: photos,
      fieldPath: 'photos',
    });
  }

  function listEntries(ticketId, locale) {
    const translate = getTranslator(locale);
    return store.listEntries(ticketId).map(({ values, ...entry }) => ({
      ...entry,
      actor: entry.actor ?? SYSTEM_ACTOR.name,
      text: translate(`ticketLog.${entry.event}`, { replace: values }),
      files: services.files.listAttachedFiles('ticketLog', toRecordId(ticketId, entry.sequence)),
    }));
  }

  return { appendEntry, listEntries, findActorSide: store.findActorSide, countEvents: store.countEvents };
}
