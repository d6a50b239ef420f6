import { formatDate, formatInstant } from '@daybench/rules/formatting';
import { toEpochMs } from '@daybench/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { confirmReminders, listReminders } from '../api/scheduleApi';
import { useDeviceStore } from '../device/deviceStore';
import { i18n } from '../i18n/i18n';
import { getNow } from '../session/serverClock';
import { useSessionStore } from '../session/sessionStore';
import { getUserStorageKey } from '../session/userStorage';

let lastSync = Promise.resolve();
let isSyncQueued = false;

function toLocalReminder({ id, title, place, isAllDay, start, startDate, remindAt, path, enterpriseId }) {
  const locale = i18n.language;
  const timeText = isAllDay
    ? formatDate(startDate, { locale, style: 'longDate' })
    : formatInstant(start, { locale, style: 'longDateTime', timeZone: useDeviceStore.getState().timeZone });
  const body = [timeText, place].filter(Boolean).join(' · ');
  return { id, title, body, delayMs: toEpochMs(remindAt) - getNow(), path, enterpriseId };
}

async function syncReminders(push) {
  const { token } = useSessionStore.getState();
  if (!token) return;
  // Sign-out cancels every reminder, and a run that is in flight must not schedule one after that.
  const hasSessionEnded = () => useSessionStore.getState().token !== token;
  const storageKey = getUserStorageKey('reminderIds');
  const previousIds = JSON.parse(await AsyncStorage.getItem(storageKey)) ?? [];
  const { items: reminders } = await listReminders();
  const reminderIds = reminders.map(({ id }) => id);

  for (const id of previousIds) if (!reminderIds.includes(id)) await push.cancel(id);
  if (hasSessionEnded()) return;
  await AsyncStorage.setItem(storageKey, JSON.stringify(reminderIds));
  for (const reminder of reminders) {
    const localReminder = toLocalReminder(reminder);
    if (localReminder.delayMs > 0 && !hasSessionEnded()) await push.schedule(localReminder);
  }

  if (!push.firesWhenClosed) return;
  const confirmedIds = (await push.isRegistered()) ? reminderIds : [];
  if (!hasSessionEnded()) await confirmReminders(confirmedIds);
}

/**
 * Makes the device's reminders match the server's, and resolves when they do. Runs never overlap, and a burst of
 * calls queues only one.
 */
export function queueReminderSync(push) {
  if (isSyncQueued) return lastSync;
  isSyncQueued = true;
  lastSync = lastSync.then(async () => {
    isSyncQueued = false;
    try {
      await syncReminders(push);
    } catch {
      // The server mails each reminder that stays unconfirmed, and the next connection tries again.
    }
  });
  return lastSync;
}
