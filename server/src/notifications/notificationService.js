import { MAIL_CATEGORIES } from '@daybench/rules/notifications/notificationSchemas';
import { MINUTE_MS, toIso } from '@daybench/rules/time';
import { NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createRateLimiter } from '../platform/rateLimiter.js';
import { getTranslator } from '../platform/translator.js';
import { createNotificationStore } from './notificationStore.js';

/** Moves each `{ at, timeZone }` among `values` to the reader's `timeZone`, if that is known. */
function applyTimeZone(values, timeZone) {
  if (!timeZone) return values;
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      value?.timeZone ? { at: value.at, timeZone } : value,
    ]),
  );
}

function renderNotification(
  { id, enterpriseId, type, values, path, createdAt, readAt },
  { locale, timeZone },
) {
  const text = getTranslator(locale)(`notifications.${type}`, {
    replace: applyTimeZone(values, timeZone),
    count: values.count,
  });
  return { id, enterpriseId, type, text, path, createdAt, readAt };
}

export function createNotificationService({ database, clock, hooks, realtime, services, settings }) {
  const store = createNotificationStore(database);
  // Less than a third of a recipient's hourly limit, so that a stranger cannot displace their other mail.
  const outsiderMailLimiter = createRateLimiter(clock, { capacity: 20, refillIntervalMs: 6 * MINUTE_MS });

  hooks.on('member.left', ({ enterpriseId, userId }) => store.deleteForMember(enterpriseId, userId));
  hooks.on('user.deleted', ({ userId }) => store.deleteForUser(userId));

  function listRecipients({ userIds, enterpriseId }) {
    return [...new Set(userIds)]
      .filter((userId) => !enterpriseId || services.members.findMember(enterpriseId, userId))
      .map((userId) => services.users.getUser(userId));
  }

  function enqueueNotificationMail(recipient, { enterpriseId, type, values = {}, path, mailCategory }) {
    if (!recipient.email || store.listMutedCategories(recipient.id).includes(mailCategory)) return;
    const { text } = renderNotification({ type, values }, recipient);
    const link = new URL(settings.publicUrl + path);
    if (enterpriseId) link.searchParams.set('enterprise', enterpriseId);
    services.mail.enqueueMail({
      to: recipient.email,
      subject: text,
      text: getTranslator(recipient.locale)('mail.notificationBody', { text, link: link.href }),
    });
  }

  /**
   * Call inside `write`. Gives each of `userIds` an inbox entry, a socket event and, with `mailCategory`, a
   * mail. The text is `notifications.<type>` with `values`, and `path` is the app route that the entry opens.
   * With `enterpriseId`, only that enterprise's active members are notified, and opening switches to it.
   * `isUrgent` makes even a foreground app raise a system notification. `outsiderId` is the user who caused the
   * notice from another enterprise, and whose mail is limited.
   */
  function notifyUsers(notice) {
    const { enterpriseId = null, type, values = {}, path, isUrgent = false, outsiderId } = notice;
    const isMailed = notice.mailCategory && (!outsiderId || outsiderMailLimiter.tryConsumeToken(outsiderId));
    const createdAt = toIso(clock.now());
    for (const recipient of listRecipients(notice)) {
      const notification = { id: createId(), enterpriseId, type, values, path, createdAt, readAt: null };
      store.insertNotification(recipient.id, notification);
      realtime.publishEvent([recipient.id], 'notification.new', {
        ...renderNotification(notification, recipient),
        isUrgent,
      });
      if (isMailed) enqueueNotificationMail(recipient, notice);
    }
  }

  /** Like notifyUsers, but sends only the mail. */
  function mailUsers(notice) {
    for (const recipient of listRecipients(notice)) enqueueNotificationMail(recipient, notice);
  }

  function listNotifications(user, query, locale) {
    const { timeZone } = services.users.getUser(user.id);
    return pageNewestFirst(
      query,
      (page) => store.listNotifications({ userId: user.id, ...page }),
      (notification) => renderNotification(notification, { locale, timeZone }),
    );
  }

  function getUnreadCount(user) {
    return { unreadCount: store.countUnread(user.id) };
  }

  function publishUnreadCount(user) {
    const count = getUnreadCount(user);
    realtime.publishEvent([user.id], 'notification.read', count);
    return count;
  }

  function markRead(user, notificationId) {
    if (!store.markRead(user.id, notificationId, toIso(clock.now()))) throw new NotFoundError();
    return publishUnreadCount(user);
  }

  function markAllRead(user) {
    store.markAllRead(user.id, toIso(clock.now()));
    return publishUnreadCount(user);
  }

  /** Marks the notifications that open `path`, because `user` is looking at that record. */
  function markRecordRead(user, path) {
    const hasChanged = store.markRecordRead(user.id, path, toIso(clock.now()));
    return hasChanged ? publishUnreadCount(user) : getUnreadCount(user);
  }

  function getMailPreferences(user) {
    const mutedCategories = store.listMutedCategories(user.id);
    return Object.fromEntries(
      MAIL_CATEGORIES.map((category) => [category, !mutedCategories.includes(category)]),
    );
  }

  function updateMailPreferences(user, changes) {
    for (const [category, isEnabled] of Object.entries(changes)) {
      if (isEnabled) store.unmuteCategory(user.id, category);
      else store.muteCategory(user.id, category);
    }
    return getMailPreferences(user);
  }

  return {
    notifyUsers,
    mailUsers,
    listNotifications,
    getUnreadCount,
    hasUnread: store.hasUnread,
    markRead,
    markAllRead,
    markRecordRead,
    getMailPreferences,
    updateMailPreferences,
  };
}
