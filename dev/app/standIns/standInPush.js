import { createEventEmitter } from '@daybench/adapters/eventEmitter';
import { createReminderTimers } from '@daybench/adapters/push/reminderTimers';
import { showInfoToast } from '@daybench/mobile/src/feedback/toasts';

/** A PushService that shows each reminder as an in-app toast. */
export function createStandInPush() {
  const { emitEvent, subscribe } = createEventEmitter();

  function showReminder(reminder) {
    showInfoToast([reminder.title, reminder.body].filter(Boolean).join(' · '), () =>
      emitEvent({ action: 'opened', reminder }),
    );
  }

  return {
    ...createReminderTimers(showReminder),
    firesWhenClosed: false,
    register: async () => true,
    isRegistered: async () => true,
    onNotification: subscribe,
  };
}
