import { deleteProfile } from '../api/profileApi';
import { showSuccessToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';
import { endSession } from '../session/sessionLifecycle';
import { clearUserStorage } from '../session/userStorage';

export async function deleteOwnAccount() {
  await deleteProfile();
  await endSession({ isExpired: false });
  // The closed socket may have ended the session first, as an expiry, which keeps unsent messages.
  await clearUserStorage(null);
  showSuccessToast(i18n.t('accountDeletion.deleted'));
}
