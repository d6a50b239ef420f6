import { MINUTE_MS, toEpochMs, toIso } from '@daybench/rules/time';
import { getTranslator } from '../platform/translator.js';
import { createDigestStore } from './digestStore.js';

const DIGEST_JOB = 'chat.digest';
const DIGEST_DELAY_MS = 10 * MINUTE_MS;

function getEntryPath({ path, chatId, enterpriseId }) {
  return path ?? `/chats/${chatId}${enterpriseId ? `?enterprise=${enterpriseId}` : ''}`;
}

/** One mail for all the direct messages, mentions and missed calls that a person has not seen. It quotes no text. */
export function createDigestService({ database, clock, jobs, services, settings }) {
  const store = createDigestStore(database);

  jobs.defineJob(DIGEST_JOB, runDigestJob);

  function scheduleDigest(userId) {
    if (!jobs.isJobScheduled(DIGEST_JOB, userId))
      jobs.scheduleJob(DIGEST_JOB, userId, clock.now() + DIGEST_DELAY_MS);
  }

  /** Call inside `write`. The call counts as seen once the user's notification with `path` is read. */
  function recordMissedCall({ userId, callerName, path }) {
    store.insertMissedCall({ userId, callerName, path, missedAt: toIso(clock.now()) });
    scheduleDigest(userId);
  }

  function enqueueDigestMail(user, entries) {
    if (!user.email || !services.notifications.getMailPreferences(user).messages) return;
    const translate = getTranslator(user.locale);
    const describeEntry = ({ kind, name, count }) => translate(`digest.${kind}`, { name, count });
    const paragraphs = entries.map(
      (entry) => `${describeEntry(entry)}\n${settings.publicUrl}${getEntryPath(entry)}`,
    );
    services.mail.enqueueMail({
      to: user.email,
      subject: entries.length === 1 ? describeEntry(entries[0]) : translate('digest.subject'),
      text: [...paragraphs, translate('digest.footer')].join('\n\n'),
    });
  }

  function runDigestJob(userId) {
    const chats = store.listUnseenChats(userId);
    const calls = store
      .listMissedCalls(userId)
      .filter(({ path }) => services.notifications.hasUnread(userId, path));
    const entries = [...chats, ...calls];
    if (entries.length > 0) {
      const dueAt = Math.min(...entries.map(({ since }) => toEpochMs(since))) + DIGEST_DELAY_MS;
      // What started the timer has been seen, and the rest is more recent.
      if (dueAt > clock.now()) return jobs.scheduleJob(DIGEST_JOB, userId, dueAt);
      enqueueDigestMail(services.users.getUser(userId), entries);
    }
    for (const chat of chats) store.markMailed(userId, chat);
    store.deleteMissedCalls(userId);
  }

  return { scheduleDigest, recordMissedCall };
}
