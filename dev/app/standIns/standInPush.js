import { createReminderTimers } from '@daybench/adapters/push/reminderTimers';
import { showInfoToast } from '@daybench/mobile/src/feedback/toasts';

/** A PushService that shows each reminder as an in-app toast. */
export function createStandInPush() {
  const listeners = new Set();

  function showReminder(reminder) {
    showInfoToast([reminder.title, reminder.body].filter(Boolean).join(' · '), () => {
      for (const listener of listeners) listener({ action: 'opened', reminder });
    });
  }

  function onNotification(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    ...createReminderTimers(showReminder),
    firesWhenClosed: false,
    register: async () => true,
    isRegistered: async () => true,
    onNotification,
  };
}
