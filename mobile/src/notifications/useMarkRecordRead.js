import { useEffect } from 'react';
import { markRecordNotificationsRead } from '../api/inboxApi';
import { useRealtimeEvent } from '../data/useRealtimeEvent';
import { useIsOnScreen } from '../navigation/useIsOnScreen';

// After a failure the notifications stay unread in the inbox, which needs no error message.
const markRead = (path) => markRecordNotificationsRead(path).catch(() => {});

/** Marks the notifications of the record at `path` as read while that record is on screen. */
export function useMarkRecordRead(path) {
  const isVisible = useIsOnScreen();

  useEffect(() => {
    if (isVisible) markRead(path);
  }, [isVisible, path]);

  useRealtimeEvent('notification.new', (notification) => {
    if (isVisible && notification.path.split('?')[0] === path) markRead(path);
  });
}
