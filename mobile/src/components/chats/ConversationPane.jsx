import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChatCall } from '../../chats/useChatCall';
import { useChatSettings } from '../../chats/useChatSettings';
import { useConversation } from '../../chats/useConversation';
import { SPACING } from '../../theme/tokens';
import { IconAction } from '../ui/IconAction';
import { MenuButton } from '../ui/MenuButton';
import { ResourceView } from '../ui/ResourceView';
import { SubmitError } from '../ui/SubmitError';
import { ConversationBody } from './ConversationBody';
import { ConversationSearchDialog } from './ConversationSearchDialog';
import { LazyMembersSheet } from './LazyMembersSheet';

/** A conversation with its header. `frame` is Screen or PaneFrame. `initialSequence` names a message to jump to. */
export function ConversationPane({ chatId, initialSequence, frame: Frame, onLeave }) {
  const { t } = useTranslation();
  const { conversation, resource } = useConversation(chatId);
  const settings = useChatSettings();
  const call = useChatCall();
  const [dialogName, setDialogName] = useState(null);
  // A new object for each jump, so that the same message can be jumped to twice.
  const [jumpTarget, setJumpTarget] = useState(initialSequence ? { sequence: initialSequence } : null);
  const chat = resource.data;
  const isGroup = chat?.kind === 'group';
  const closeDialog = () => setDialogName(null);

  const actions = chat && (
    <>
      <MenuButton icon="phone-outline" label={t('chats.call')} items={call.buildMenuItems(chat)} />
      {isGroup && (
        <IconAction
          icon="account-multiple-outline"
          label={t('chats.members')}
          onPress={() => setDialogName('members')}
        />
      )}
      <MenuButton
        items={[
          { label: t('chats.searchThis'), icon: 'magnify', onPress: () => setDialogName('search') },
          ...settings.buildMenuItems(chat),
        ]}
      />
    </>
  );

  return (
    <Frame
      isFullWidth
      title={chat?.title ?? t('tabs.messages')}
      subtitle={isGroup && t('chats.memberCount', { count: chat.members.length })}
      actions={actions}
    >
      <SubmitError submission={settings.submission} style={styles.error} />
      <SubmitError submission={call.submission} style={styles.error} />
      <ResourceView resource={resource} errorStyle={styles.error}>
        {() => (
          <>
            <ConversationBody
              conversation={conversation}
              chat={chat}
              jumpTarget={jumpTarget}
              onJump={setJumpTarget}
            />
            {dialogName === 'members' && (
              <LazyMembersSheet chat={chat} onLeave={onLeave} onClose={closeDialog} />
            )}
            {dialogName === 'search' && (
              <ConversationSearchDialog chatId={chatId} onJump={setJumpTarget} onClose={closeDialog} />
            )}
          </>
        )}
      </ResourceView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  error: { margin: SPACING.sm },
});
