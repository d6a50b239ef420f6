import { useTranslation } from 'react-i18next';
import { updateChatSettings } from '../api/conversationApi';
import { useSubmit } from '../data/useSubmit';

/** Pin and mute, as items for an MenuDialog. */
export function useChatSettings() {
  const { t } = useTranslation();
  const submission = useSubmit(({ id, ...changes }) => updateChatSettings(id, changes));

  function buildMenuItems({ id, isPinned, isMuted }) {
    return [
      {
        label: t(isPinned ? 'chats.unpin' : 'chats.pin'),
        icon: isPinned ? 'pin-off-outline' : 'pin-outline',
        onPress: () => submission.submit({ id, isPinned: !isPinned }),
      },
      {
        label: t(isMuted ? 'chats.unmute' : 'chats.mute'),
        icon: isMuted ? 'bell-outline' : 'bell-off-outline',
        onPress: () => submission.submit({ id, isMuted: !isMuted }),
      },
    ];
  }

  return { submission, buildMenuItems };
}
