import { useTranslation } from 'react-i18next';
import { useStartCall } from '../meetings/useStartCall';
import { useCurrentUser } from '../session/sessionStore';

/** A voice or video call to a chat's members, as items for an MenuDialog. */
export function useChatCall() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const submission = useStartCall();

  function buildMenuItems({ kind, title, enterpriseId, memberIds, sourceType, canSend }) {
    const inviteeIds = memberIds.filter((userId) => userId !== user.id);
    // The two sides of a ticket meet in its remote session instead.
    if (!canSend || inviteeIds.length === 0 || sourceType === 'ticket') return [];
    const call = { enterpriseId, inviteeIds, title: kind === 'group' ? title : `${user.name}, ${title}` };
    return [
      {
        label: t('chats.voiceCall'),
        icon: 'phone-outline',
        onPress: () => submission.submit({ ...call, mode: 'voice' }),
      },
      {
        label: t('chats.videoCall'),
        icon: 'video-outline',
        onPress: () => submission.submit({ ...call, mode: 'video' }),
      },
    ];
  }

  return { submission, buildMenuItems };
}
