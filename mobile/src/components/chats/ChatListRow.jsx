import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describeMessage } from '../../chats/messageText';
import { useMessenger } from '../../chats/useMessenger';
import { useDraft } from '../../data/draftStore';
import { useCurrentUser } from '../../session/sessionStore';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { ChatRowFrame } from './ChatRowFrame';

/** Returns the preview's `text`, and the `flag` that precedes it in red. */
function buildPreview({ chat, draft, unsentEntry, userId }, t) {
  if (unsentEntry?.isFailed) return { flag: t('chats.notSent'), text: describeMessage(unsentEntry, t) };
  if (unsentEntry) return { text: describeMessage(unsentEntry, t) };
  if (draft && !chat.unread) return { flag: t('chats.draft'), text: draft };
  const { lastMessage } = chat;
  if (!lastMessage) return { text: t('chats.noMessages') };
  const text = describeMessage(lastMessage, t);
  const name =
    lastMessage.senderId === userId ? t('chats.you') : chat.kind === 'group' && lastMessage.senderName;
  return {
    flag: chat.isMentioned && t('chats.mentioned'),
    text: name ? t('chats.preview', { name, text }) : text,
  };
}

export function ChatListRow({ chat, ...props }) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const draft = useDraft(props.isSelected ? null : chat.id).trim();
  const { queue } = useMessenger();
  const unsentEntry = useStore(queue.store, ({ entries }) =>
    entries.find(({ chatId }) => chatId === chat.id),
  );
  const { flag, text } = buildPreview({ chat, draft, unsentEntry, userId }, t);

  const renderMark = (icon, label) => (
    <View role="img" aria-label={label}>
      <Icon name={icon} size={16} />
    </View>
  );

  return (
    <ChatRowFrame chat={chat} instant={chat.activeAt} {...props}>
      {unsentEntry && !unsentEntry.isFailed && renderMark('clock-outline', t('chats.queued'))}
      <AppText tone="neutral" numberOfLines={1} style={styles.preview}>
        {flag && <AppText variant="labelLarge" tone="error">{`${flag} `}</AppText>}
        {text}
      </AppText>
      {chat.isMuted && renderMark('bell-off-outline', t('chats.muted'))}
      {chat.isPinned && renderMark('pin-outline', t('chats.pinned'))}
      <CountBadge count={chat.unread} tone={chat.isMuted ? 'neutral' : 'error'} />
    </ChatRowFrame>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
