import { createEventEmitter } from '../eventEmitter';
import { createReminderTimers } from './reminderTimers';

// The Notification API is missing over plain HTTP, and in Safari on iOS outside an installed app.
const isPermissionGranted = () => globalThis.Notification?.permission === 'granted';

/** Implements the app's PushService interface with the browser's notifications. */
export function createDevicePush() {
  const { emitEvent, subscribe } = createEventEmitter();
  const emitAction = (action, reminder) => emitEvent({ action, reminder });

  function showReminder(reminder) {
    if (!isPermissionGranted()) return emitAction('blocked', reminder);
    try {
      const notification = new Notification(reminder.title, { body: reminder.body, tag: reminder.id });
      notification.onclick = () => {
        window.focus();
        notification.close();
        emitAction('opened', reminder);
      };
    } catch {
      // Mobile browsers refuse the Notification constructor.
      emitAction('blocked', reminder);
    }
  }

  return {
    ...createReminderTimers(showReminder),
    firesWhenClosed: false,
    register: async () => (await globalThis.Notification?.requestPermission()) === 'granted',
    isRegistered: async () => isPermissionGranted(),
    onNotification: subscribe,
  };
}
