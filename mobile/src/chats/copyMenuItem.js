import { setStringAsync } from 'expo-clipboard';
import { showSuccessToast } from '../feedback/toasts';

/** The menu item that copies a message's text. A message without text has none. */
export function buildCopyMenuItem({ body }, t) {
  async function copyText() {
    if (await setStringAsync(body)) showSuccessToast(t('common.copied'));
  }
  return body !== '' && { label: t('chats.copy'), icon: 'content-copy', onPress: copyText };
}
