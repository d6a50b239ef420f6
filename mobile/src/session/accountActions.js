import { replaceEqualDeep } from '@tanstack/react-query';
import { listEnterprises } from '../api/enterpriseApi';
import { getProfile, updateProfile } from '../api/profileApi';
import { revokeSession } from '../api/signInApi';
import { getDeviceTimeZone } from '../i18n/deviceLocale';
import { usePreferenceStore } from './preferenceStore';
import { endSession } from './sessionLifecycle';
import { useSessionStore } from './sessionStore';

let finishedRefreshCount = 0;

export async function refreshAccount() {
  const before = useSessionStore.getState();
  const countBefore = finishedRefreshCount;
  const [user, { items: enterprises }] = await Promise.all([getProfile(), listEnterprises()]);
  const after = useSessionStore.getState();
  if (after.token !== before.token) return;
  // A save or refresh that finished meanwhile may be newer than these answers.
  const hasChanged = after.user !== before.user || after.enterprises !== before.enterprises;
  if (hasChanged || finishedRefreshCount !== countBefore) return refreshAccount();
  finishedRefreshCount += 1;
  // Nearly every screen reads these records, and renders again unless unchanged ones keep their identity.
  useSessionStore.setState({
    user: replaceEqualDeep(after.user, user),
    enterprises: replaceEqualDeep(after.enterprises, enterprises),
  });
}

/**
 * Reloads the account, then sends this device's language and time zone, in which the server writes mail.
 * Never call it on a 'user.updated' event: two devices that differ would overwrite each other forever.
 */
export async function syncDeviceSettings() {
  await refreshAccount();
  const { user } = useSessionStore.getState();
  const locale = usePreferenceStore.getState().locale ?? user.locale;
  const timeZone = getDeviceTimeZone();
  if (locale !== user.locale || timeZone !== user.timeZone) await updateProfile({ locale, timeZone });
}

export function chooseLocale(locale) {
  usePreferenceStore.setState({ locale });
  // Offline, the next connection sends the choice.
  syncDeviceSettings().catch(() => {});
}

export async function signOut() {
  // Signing out must also work offline. The unused token then expires on the server.
  const revocation = revokeSession().catch(() => {});
  await endSession({ isExpired: false });
  await revocation;
}
