import { toIso } from '@daybench/rules/time';
import { buildPage, decodeCursor } from '../platform/paging.js';
import { getTranslator } from '../platform/translator.js';
import { createDetailReaders, describeDetails } from './auditDetails.js';
import { createAuditStore } from './auditStore.js';

/** The append-only log of admin actions. An entry stores a code and values, and is translated when read. */
export function createAuditService({ database, clock, services }) {
  const store = createAuditStore(database);
  const detailReaders = createDetailReaders(services);

  /** Call inside `write`. A null `actorId` is the server's operator. */
  function appendEntry({ enterpriseId, actorId, action, subject = null, details = {} }) {
    store.insertEntry({ enterpriseId, actorId, action, subject, details, at: toIso(clock.now()) });
  }

  /** Runs a route's `operation`, and logs it in the same savepoint. */
  function runAudited({ action, subjectType, detailNames }, { user, params, body }, operation) {
    const input = { ...body, ...params };
    const findSubject = (createdId) =>
      subjectType && store.findSubject(subjectType, { input, locale: user.locale, createdId });
    // Read first, because the operation may delete the subject or end the user's own role.
    const existingTarget = findSubject();
    const enterpriseId = existingTarget?.enterpriseId ?? input.enterpriseId;
    const isAdmin = services.members.findMember(enterpriseId, user.id)?.role === 'admin';

    const result = operation();
    if (!isAdmin) return result;
    const subject = (existingTarget ?? findSubject(result?.id))?.subject;
    const details = Object.fromEntries(
      detailNames.map((name) => [name, detailReaders[name](input, { subject })]),
    );
    appendEntry({ enterpriseId, actorId: user.id, action, subject, details });
    return result;
  }

  function viewEntry(entry, locale) {
    const translate = getTranslator(locale);
    return {
      ...entry,
      id: String(entry.id),
      actorName: entry.actorName ?? translate('audit.operator'),
      text: translate(`audit.actions.${entry.action}`),
      detailTexts: describeDetails(entry.details, locale),
    };
  }

  function listEntries(user, enterpriseId, { cursor, limit }, locale) {
    services.members.requireAdmin(user, enterpriseId);
    const [beforeId] = decodeCursor(cursor, [Number.MAX_SAFE_INTEGER]);
    const { items, next } = buildPage(store.listEntries({ enterpriseId, beforeId, limit }), limit);
    return { items: items.map((entry) => viewEntry(entry, locale)), next };
  }

  return { appendEntry, runAudited, listEntries };
}
