import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAttendance } from '../api/attendanceApi';
import { isRefusal } from '../api/httpClient';
import { readCachedValue, writeCachedValue } from '../data/offlineCache';
import { i18n, loadLanguage } from '../i18n/i18n';
import { getNow } from '../session/serverClock';
import { onSessionEnd, restoreSession } from '../session/sessionLifecycle';
import { useSessionStore } from '../session/sessionStore';
import { getUserStorageKey } from '../session/userStorage';
import { isPunchAwaited, projectAttendance } from './workDayState';

// Holds the JSON of the watched geofences while the reminder is on. Sign-out deletes it.
const getSettingKey = () => getUserStorageKey('punchReminder');
const getCacheName = (enterpriseId) => `punchReminder/${enterpriseId}`;

export async function isReminderEnabled() {
  return useSessionStore.getState().token !== null && (await AsyncStorage.getItem(getSettingKey())) !== null;
}

/** Watches the office of each of the user's enterprises. */
export async function enableReminder(location) {
  const settingKey = getSettingKey();
  const geofences = (useSessionStore.getState().enterprises ?? [])
    .filter(({ geofence }) => geofence)
    .map(({ id, geofence }) => ({ id, ...geofence }));
  // Watching anew reports an entry for someone who is already inside.
  if (JSON.stringify(geofences) === (await AsyncStorage.getItem(settingKey))) return;
  await location.watchGeofences(geofences);
  await AsyncStorage.setItem(settingKey, JSON.stringify(geofences));
}

export async function disableReminder(location) {
  await AsyncStorage.removeItem(getSettingKey());
  await location.watchGeofences([]);
}

/** Keeps the latest known work day, so that the reminder stays silent after a punch even without a connection. */
export function cacheAttendanceForReminder(enterpriseId, attendance) {
  return writeCachedValue(getCacheName(enterpriseId), attendance, useSessionStore.getState().token);
}

async function checkPunchAwaited(enterpriseId) {
  try {
    return isPunchAwaited(await getAttendance(enterpriseId, 'today'), getNow());
  } catch (error) {
    if (isRefusal(error)) return false;
    const cachedAttendance = await readCachedValue(getCacheName(enterpriseId));
    return !cachedAttendance || isPunchAwaited(projectAttendance(cachedAttendance, getNow()), getNow());
  }
}

async function handleOfficeEntry({ location, push, defaultServerUrl }, enterpriseId) {
  // The system can start the app for this event alone, with no React tree to restore the session.
  if (!useSessionStore.getState().isRestored) await restoreSession(defaultServerUrl);
  const { user, enterprises } = useSessionStore.getState();
  if (!(await isReminderEnabled())) {
    await location.watchGeofences([]);
    return;
  }
  const enterprise = enterprises.find(({ id }) => id === enterpriseId);
  if (!enterprise || !(await checkPunchAwaited(enterpriseId))) return;
  await loadLanguage(user.locale);
  const t = i18n.getFixedT(user.locale);
  await push.schedule({
    id: `punch-reminder-${enterpriseId}`,
    title: t('punchReminder.notificationTitle'),
    body: t('punchReminder.notificationBody', { enterprise: enterprise.name }),
    delayMs: 0,
    path: '/punch',
    enterpriseId,
  });
}

/** Call while the bundle loads, with the entry point's `services`. */
export function registerPunchReminder(services) {
  const { location } = services;
  if (!location.canWatchGeofences) return;

  async function syncGeofences() {
    if ((await isReminderEnabled()) && (await location.hasBackgroundPermission()))
      await enableReminder(location);
  }

  location.onGeofenceEnter((enterpriseId) => handleOfficeEntry(services, enterpriseId));
  onSessionEnd(() => location.watchGeofences([]));
  useSessionStore.subscribe((state, previous) => {
    if (state.enterprises !== previous.enterprises) syncGeofences();
  });
}
