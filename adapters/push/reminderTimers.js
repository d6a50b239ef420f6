// setTimeout fires at once when its delay overflows a 32-bit integer, at about 25 days.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** The scheduling methods of PushService, on timers that last as long as the page. */
export function createReminderTimers(showReminder) {
  const timersById = new Map();

  async function cancel(id) {
    clearTimeout(timersById.get(id));
    timersById.delete(id);
  }

  async function schedule(reminder) {
    const timeoutMs = Math.min(reminder.delayMs, MAX_TIMEOUT_MS);
    function handleTimeout() {
      timersById.delete(reminder.id);
      if (reminder.delayMs > timeoutMs) schedule({ ...reminder, delayMs: reminder.delayMs - timeoutMs });
      else showReminder(reminder);
    }
    clearTimeout(timersById.get(reminder.id));
    timersById.set(reminder.id, setTimeout(handleTimeout, timeoutMs));
  }

  async function cancelAll() {
    for (const id of [...timersById.keys()]) cancel(id);
  }

  return { schedule, cancel, cancelAll };
}
