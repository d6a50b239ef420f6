/**
 * Notifications shown by this device. There is no push vendor, so all of them are local.
 *
 * - `register()` asks for permission, and resolves with whether it is granted.
 * - `isRegistered()` resolves with the same without asking.
 * - `schedule({ id, title, body, delayMs, path, enterpriseId })` shows a reminder after `delayMs`, or at once
 *   when that is 0. It replaces a pending reminder with the same `id`.
 * - `cancel(id)` and `cancelAll()` remove pending reminders.
 * - `onNotification(callback)` calls `callback({ action, reminder })`, and returns the unsubscribe function.
 *   `action` is 'opened' after a tap, or 'blocked' when the system would not show the reminder.
 * - `firesWhenClosed` is true when reminders fire with the app closed.
 */
export const PUSH_SERVICE_METHODS = [
  'register',
  'isRegistered',
  'schedule',
  'cancel',
  'cancelAll',
  'onNotification',
];
