import { HOUR_MS, toEpochMs } from '@daybench/rules/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpConversation } from '../../../../src/components/help/HelpConversation';
import { IconAction } from '../../../../src/components/ui/IconAction';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { useLatestHelpChat } from '../../../../src/help/helpResources';
import { getNow } from '../../../../src/session/serverClock';

/** A conversation that ended in the last hour stays on screen, so that its steps and ticket are still at hand. */
function isCurrent(chat, now) {
  return chat.status !== 'ended' || now - toEpochMs(chat.messages.at(-1).sentAt) < HOUR_MS;
}

export default function HelpChatScreen() {
  const { t } = useTranslation();
  const resource = useLatestHelpChat();
  const [openedAt] = useState(getNow);
  const [dismissedChatId, setDismissedChatId] = useState(null);

  return (
    <Screen
      title={t('help.title')}
      isFullWidth
      actions={
        <IconAction icon="history" label={t('help.history')} onPress={() => router.push('/help/history')} />
      }
    >
      <ResourceContent resource={resource}>
        {({ chat }) => (
          <HelpConversation
            chat={chat && chat.id !== dismissedChatId && isCurrent(chat, openedAt) ? chat : undefined}
            onChange={(changedChat) => resource.setData({ chat: changedChat })}
            onRestart={() => setDismissedChatId(chat.id)}
          />
        )}
      </ResourceContent>
    </Screen>
  );
}
