import { DESK_STATUSES } from '@daybench/rules/help/helpSchemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpChatDetail } from '../../../../src/components/help/HelpChatDetail';
import { HelpChatRow } from '../../../../src/components/help/HelpChatRow';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';
import { SegmentedTabs } from '../../../../src/components/ui/SegmentedTabs';
import { SplitView } from '../../../../src/components/ui/SplitView';
import { useDeskHelpChats } from '../../../../src/help/helpResources';
import { useIsWide } from '../../../../src/navigation/useIsWide';

export default function HelpDeskScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [status, setStatus] = useState('queued');
  const [selectedChatId, setSelectedChatId] = useState(null);
  const chats = useDeskHelpChats(status);
  const tabs = DESK_STATUSES.map((value) => ({ value, label: t(`help.desk.tabs.${value}`) }));

  function renderChat(chat) {
    const openChat = () => (isWide ? setSelectedChatId(chat.id) : router.push(`/help/${chat.id}`));
    return <HelpChatRow chat={chat} isAtDesk isSelected={chat.id === selectedChatId} onPress={openChat} />;
  }

  return (
    <Screen isFullWidth title={t('help.desk.title')}>
      <SplitView
        list={
          <>
            <SegmentedTabs options={tabs} value={status} onChange={setStatus} />
            <ResourceList
              key={status}
              resource={chats}
              renderItem={renderChat}
              empty={{ icon: 'face-agent', message: t(`help.desk.empty.${status}`) }}
            />
          </>
        }
        detail={selectedChatId && <HelpChatDetail key={selectedChatId} chatId={selectedChatId} />}
        emptyDetail={{ icon: 'forum-outline', message: t('help.desk.chooseOne') }}
      />
    </Screen>
  );
}
