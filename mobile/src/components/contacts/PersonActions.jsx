import { useTranslation } from 'react-i18next';
import { openDirectChat } from '../../api/conversationApi';
import { useOpenChat } from '../../chats/useOpenChat';
import { useStartCall } from '../../meetings/useStartCall';
import { openPrefilledForm } from '../../navigation/openPrefilledForm';
import { useCurrentUser } from '../../session/sessionStore';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';
import { CardAction } from './CardAction';

/** Message, Call and Meeting with `person`. `enterpriseId` is null for a friend. */
export function PersonActions({ person, enterpriseId }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const chat = useOpenChat(openDirectChat);
  const call = useStartCall();
  const { userId, name } = person;

  function startCall() {
    call.submit({ enterpriseId, inviteeIds: [userId], mode: 'voice', title: `${user.name}, ${name}` });
  }

  function openMeetingForm() {
    openPrefilledForm('/meetings/new', { inviteeId: userId, inviteeName: name, friend: !enterpriseId });
  }

  return (
    <>
      <Row minItemWidth={72}>
        <CardAction
          icon="message-outline"
          label={t('contacts.message')}
          disabled={chat.isSubmitting}
          onPress={() => chat.submit({ enterpriseId, userId })}
        />
        <CardAction
          icon="phone-outline"
          label={t('contacts.call')}
          disabled={call.isSubmitting}
          onPress={startCall}
        />
        <CardAction icon="video-outline" label={t('contacts.meeting')} onPress={openMeetingForm} />
      </Row>
      <SubmitError submission={chat} />
      <SubmitError submission={call} />
    </>
  );
}
