import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@daybench/rules/time';
import { awaitWithTimeout } from '../platform/timeout.js';
import { createMailStore } from './mailStore.js';

const BATCH_SIZE = 5;
// Long, because a slow SMTP server may have accepted a mail that timed out, and each retry would duplicate it.
const DELIVERY_TIMEOUT_MS = 10 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const MAX_AGE_MS = 3 * DAY_MS;
const MAX_HOURLY_MAILS_PER_RECIPIENT = 100;

/** The mail outbox: a mail is stored with the change that causes it, then delivered with retries. */
export function createMailService({ database, clock, hooks, jobs, logger, mailer, write }) {
  const store = createMailStore(database);
  // On a full disk a sent mail still reads as due, so delivery pauses until these operations have committed.
  const uncommittedOutcomes = new Set();
  let activeDelivery = null;
  let isStopping = false;

  hooks.on('server.stopping', () => {
    isStopping = true;
    return awaitWithTimeout(deliverDueMail(), SHUTDOWN_TIMEOUT_MS).catch((error) =>
      logger.warn(error, 'Stopping with mail in flight'),
    );
  });
  jobs.defineRecurringJob('mail.purge', HOUR_MS, () => store.deleteMailBefore(clock.now() - MAX_AGE_MS));

  /** Call inside `write`. Mail past the recipient's hourly limit is skipped, so nobody can be flooded. */
  function enqueueMail({ to, subject, text }) {
    const now = clock.now();
    if (store.countMailSince(to, now - HOUR_MS) >= MAX_HOURLY_MAILS_PER_RECIPIENT) return;
    store.insertMail({ to, subject, text, now });
  }

  /** Resolves with the write operation that records the attempt's outcome. */
  async function attemptDelivery({ id, attemptCount, ...mail }) {
    try {
      await mailer.send(mail, { timeoutMs: DELIVERY_TIMEOUT_MS });
      return () => store.markDelivered(id);
    } catch (error) {
      logger.warn({ mailId: id, attemptCount, code: error.code }, 'Mail delivery failed');
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
      return () => store.postponeMail(id, clock.now() + delayMs);
    }
  }

  async function commitOutcome(operation) {
    uncommittedOutcomes.add(operation);
    try {
      await write(operation);
      uncommittedOutcomes.delete(operation);
    } catch (error) {
      logger.error({ code: error.code }, `A mail's outcome was not committed: ${error.message}`);
    }
  }

  async function drainOutbox() {
    await Promise.all([...uncommittedOutcomes].map(commitOutcome));
    while (!isStopping && uncommittedOutcomes.size === 0) {
      const dueMail = store.listDueMail(clock.now(), BATCH_SIZE);
      if (dueMail.length === 0) return;
      await Promise.all(dueMail.map((mail) => attemptDelivery(mail).then(commitOutcome)));
    }
  }

  function deliverDueMail() {
    activeDelivery ??= drainOutbox().finally(() => {
      activeDelivery = null;
    });
    return activeDelivery;
  }

  return { enqueueMail, deliverDueMail };
}
