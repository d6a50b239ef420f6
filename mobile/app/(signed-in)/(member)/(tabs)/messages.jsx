import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatListPane } from '../../../../src/components/chats/ChatListPane';
import { ConversationPane } from '../../../../src/components/chats/ConversationPane';
import { PaneFrame } from '../../../../src/components/chats/PaneFrame';
import { StartChatDialog } from '../../../../src/components/chats/StartChatDialog';
import { IconAction } from '../../../../src/components/ui/IconAction';
import { Screen } from '../../../../src/components/ui/Screen';
import { SplitView } from '../../../../src/components/ui/SplitView';
import { useIsWide } from '../../../../src/navigation/useIsWide';

export default function MessagesScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [selection, setSelection] = useState(null);
  const [isStartingChat, setIsStartingChat] = useState(false);

  /** `sequence` names a message to jump to. */
  function openChat(chatId, sequence) {
    if (isWide) setSelection({ chatId, sequence });
    else router.push(`/chats/${chatId}${sequence ? `?sequence=${sequence}` : ''}`);
  }

  const actions = (
    <>
      <IconAction icon="video-outline" label={t('chats.meetings')} onPress={() => router.push('/meetings')} />
      <IconAction isFilled icon="plus" label={t('chats.newChat')} onPress={() => setIsStartingChat(true)} />
    </>
  );
  const detail = selection && (
    <ConversationPane
      key={`${selection.chatId}/${selection.sequence}`}
      chatId={selection.chatId}
      initialSequence={selection.sequence}
      frame={PaneFrame}
      onLeave={() => setSelection(null)}
    />
  );

  return (
    <Screen isTab isFullWidth title={t('tabs.messages')} actions={actions}>
      <SplitView
        list={
          <ChatListPane
            selectedId={selection?.chatId}
            onOpen={openChat}
            onStartChat={() => setIsStartingChat(true)}
          />
        }
        detail={detail}
        emptyDetail={{ icon: 'message-text-outline', message: t('chats.chooseOne') }}
      />
      {isStartingChat && <StartChatDialog onOpen={openChat} onClose={() => setIsStartingChat(false)} />}
    </Screen>
  );
}
