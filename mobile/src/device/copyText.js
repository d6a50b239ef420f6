import { setStringAsync } from 'expo-clipboard';
import { showSuccessToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';

export async function copyText(text) {
  if (await setStringAsync(text)) showSuccessToast(i18n.t('common.copied'));
}
