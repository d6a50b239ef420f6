import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@daybench/rules/time';
import { createMailStore } from './mailStore.js';

const BATCH_SIZE = 5;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const MAX_AGE_MS = 3 * DAY_MS;
const MAX_HOURLY_MAILS_PER_RECIPIENT = 100;

/** The mail outbox: a mail is stored with the change that causes it, then delivered with retries. */
export function createMailService({ database, clock, hooks, jobs, logger, mailer, write }) {
  const store = createMailStore(database);
  let activeDelivery = null;
  let isStopping = false;

  hooks.on('server.stopping', () => {
    isStopping = true;
    return activeDelivery;
  });
  jobs.defineRecurringJob('mail.purge', HOUR_MS, () => store.deleteMailBefore(clock.now() - MAX_AGE_MS));

  /** Call inside `write`. Mail past the recipient's hourly limit is skipped, so nobody can be flooded. */
  function enqueueMail({ to, subject, text }) {
    const now = clock.now();
    if (store.countMailSince(to, now - HOUR_MS) >= MAX_HOURLY_MAILS_PER_RECIPIENT) return;
    store.insertMail({ to, subject, text, now });
  }

  async function deliverMail({ id, attemptCount, ...mail }) {
    try {
      await mailer.send(mail);
    } catch (error) {
      logger.warn({ mailId: id, attemptCount, code: error.code }, 'Mail delivery failed');
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
      return write(() => store.postponeMail(id, clock.now() + delayMs));
    }
    return write(() => store.markDelivered(id));
  }

  async function drainOutbox() {
    while (!isStopping) {
      const dueMail = store.listDueMail(clock.now(), BATCH_SIZE);
      if (dueMail.length === 0) return;
      await Promise.all(dueMail.map(deliverMail));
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
