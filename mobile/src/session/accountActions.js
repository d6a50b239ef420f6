import { replaceEqualDeep } from '@tanstack/react-query';
import { listEnterprises } from '../api/enterpriseApi';
import { getProfile, updateProfile } from '../api/profileApi';
import { revokeSession } from '../api/signInApi';
import { usePreferenceStore } from './preferenceStore';
import { endSession } from './sessionLifecycle';
import { useSessionStore } from './sessionStore';

let finishedRefreshCount = 0;

/** The server writes mail in the account's language, so it follows the one chosen on this device. */
async function loadProfile() {
  const profile = await getProfile();
  const { locale } = usePreferenceStore.getState();
  return locale && locale !== profile.locale ? updateProfile({ locale }) : profile;
}

export async function refreshAccount() {
  const before = useSessionStore.getState();
  const countBefore = finishedRefreshCount;
  const [user, { items: enterprises }] = await Promise.all([loadProfile(), listEnterprises()]);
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

export function chooseLocale(locale) {
  usePreferenceStore.setState({ locale });
  // Offline, the next connection sends the choice.
  refreshAccount().catch(() => {});
}

export async function signOut() {
  // Signing out must also work offline. The unused token then expires on the server.
  const revocation = revokeSession().catch(() => {});
  await endSession({ isExpired: false });
  await revocation;
}
