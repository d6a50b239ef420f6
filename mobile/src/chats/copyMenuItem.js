import { copyText } from '../device/copyText';

/** The menu item that copies a message's text. A message without text has none. */
export function buildCopyMenuItem({ body }, t) {
  return body !== '' && { label: t('chats.copy'), icon: 'content-copy', onPress: () => copyText(body) };
}
