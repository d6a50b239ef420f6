import { showInfoToast, showSuccessToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';

export function showInvitationToast({ mailedAt }) {
  if (mailedAt) showSuccessToast(i18n.t('invitations.sent'));
  else showInfoToast(i18n.t('invitations.savedWithoutMail'));
}
