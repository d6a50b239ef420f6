import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HelpChatRow } from '../../../../src/components/help/HelpChatRow';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';
import { useOwnHelpChats } from '../../../../src/help/helpResources';

export default function HelpHistoryScreen() {
  const { t } = useTranslation();
  const chats = useOwnHelpChats();
  return (
    <Screen title={t('help.history')}>
      <ResourceList
        resource={chats}
        renderItem={(chat) => <HelpChatRow chat={chat} onPress={() => router.push(`/help/${chat.id}`)} />}
        empty={{
          icon: 'history',
          message: t('help.emptyHistory'),
          actionLabel: t('help.describeProblem'),
          onAction: () => router.dismissTo('/help'),
        }}
      />
    </Screen>
  );
}
