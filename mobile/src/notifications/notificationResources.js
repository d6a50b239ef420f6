import { getMailPreferences, getUnreadCount, listNotifications } from '../api/inboxApi';
import { useResource } from '../data/useResource';

const refreshOn = ['notification.new', 'notification.read', 'enterprise.updated'];

export function useNotifications() {
  return useResource({ key: ['notifications'], load: listNotifications, refreshOn });
}

export function useUnreadNotificationCount() {
  return useResource({ key: ['notifications', 'unreadCount'], load: getUnreadCount, refreshOn }).data
    ?.unreadCount;
}

export function useMailPreferences() {
  return useResource({ key: ['mailPreferences'], load: getMailPreferences });
}
