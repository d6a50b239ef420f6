import { setStringAsync } from 'expo-clipboard';
import { openLink } from '../device/openLink';
import { showErrorToast, showSuccessToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';

/** Opens a tel:, sms:, mailto: or web link. A tablet may have no app for it. */
export function openExternalLink(url) {
  openLink(url).catch(() => showErrorToast(i18n.t('contacts.noAppForLink')));
}

export async function copyText(text) {
  if (await setStringAsync(text)) showSuccessToast(i18n.t('common.copied'));
}
