import { DAY_MS, HOUR_MS } from '@daybench/rules/time';
import { getTranslator } from '../platform/translator.js';
import { createInvitationMailStore } from './invitationMailStore.js';

// Invitations go to addresses that nobody has verified, so their mail is limited in any 24 hours.
const DAILY_SENDING_LIMITS = { enterprise: 500, sender: 500, server: 5000 };
const DAILY_RECIPIENT_LIMIT = 3;

export function createInvitationMailService({ database, clock, jobs, services, settings }) {
  const store = createInvitationMailStore(database);

  jobs.defineRecurringJob('invitationMail.purge', HOUR_MS, () =>
    store.deleteEntriesUntil(clock.now() - DAY_MS),
  );

  /** Someone without an account has no language yet, and gets `senderLocale`. */
  function enqueueInvitationMail(recipient, values, senderLocale) {
    const account = services.users.findUserByIdentifier({ kind: 'email', value: recipient });
    if (account) {
      const notice = {
        type: 'enterpriseInvitation',
        values,
        path: '/enterprises',
        mailCategory: 'invitations',
      };
      services.notifications.notifyUsers({ ...notice, userIds: [account.id] });
      return;
    }
    const translate = getTranslator(senderLocale);
    const subject = translate('notifications.enterpriseInvitation', values);
    const text = translate('mail.invitationBody', { link: settings.publicUrl, recipient, ...values });
    services.mail.enqueueMail({ to: recipient, subject, text });
  }

  function countRemainingMail(sender, enterpriseId) {
    const sentCounts = store.countSentMail({
      enterpriseId,
      senderId: sender.id,
      since: clock.now() - DAY_MS,
    });
    return Math.min(
      ...Object.entries(DAILY_SENDING_LIMITS).map(([scope, limit]) => limit - sentCounts[scope]),
    );
  }

  /** Returns `sendMail(recipient)`, for use within the current write. It returns false at a limit. */
  function createMailSender(sender, enterpriseId) {
    const since = clock.now() - DAY_MS;
    const values = { name: sender.name, enterprise: services.enterprises.getEnterprise(enterpriseId).name };
    let remainingCount = countRemainingMail(sender, enterpriseId);

    return function sendMail(recipient) {
      if (remainingCount <= 0 || store.countReceivedMail(recipient, since) >= DAILY_RECIPIENT_LIMIT)
        return false;
      remainingCount -= 1;
      store.insertEntry({ enterpriseId, senderId: sender.id, recipient, sentAt: clock.now() });
      enqueueInvitationMail(recipient, values, sender.locale);
      return true;
    };
  }

  return { countRemainingMail, createMailSender };
}
