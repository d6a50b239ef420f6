import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useConversationContext } from '../../chats/conversationContext';
import { useFormatter } from '../../i18n/useFormatter';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { DocumentAttachment } from './DocumentAttachment';
import { ImageAttachment } from './ImageAttachment';
import { MessageBodyText } from './MessageBodyText';
import { MessageFooter } from './MessageFooter';
import { MessageQuote } from './MessageQuote';
import { ReactionChips } from './ReactionChips';
import { VoiceAttachment } from './VoiceAttachment';

const ATTACHMENT_COMPONENTS = { image: ImageAttachment, voice: VoiceAttachment, file: DocumentAttachment };

/** The bubble. Pressing it opens the message's menu. */
export function MessageCard({ message, isOwn, isGroup, startsSeries, status, unreadCount }) {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { openDialog, jumpToMessage } = useConversationContext();
  const { attachment, replyTo, reactions, deletedAt } = message;
  const Attachment = ATTACHMENT_COMPONENTS[attachment?.kind];
  const openMenu = () => openDialog(message.id ? 'menu' : 'unsentMenu', message);

  return (
    <Pressable
      // VoiceOver cannot reach the controls inside an accessible view.
      accessible={!attachment}
      disabled={Boolean(deletedAt)}
      onPress={openMenu}
      onLongPress={openMenu}
      style={({ pressed }) => [
        styles.card,
        attachment?.kind === 'image' && styles.imageCard,
        startsSeries && (isOwn ? styles.ownSeriesStart : styles.otherSeriesStart),
        { backgroundColor: isOwn ? colors.ownBubble : colors.otherBubble },
        pressed && styles.pressed,
      ]}
    >
      {isGroup && !isOwn && startsSeries && (
        <AppText variant="labelMedium" tone="secondary" numberOfLines={1}>
          {message.senderName}
        </AppText>
      )}
      {message.isForwarded && (
        <AppText variant="bodySmall" tone="neutral">
          {t('chats.forwarded')}
        </AppText>
      )}
      {replyTo && (
        <Touchable
          onPress={() => jumpToMessage(replyTo.sequence)}
          onLongPress={openMenu}
          style={styles.quote}
        >
          <MessageQuote message={replyTo} />
        </Touchable>
      )}
      {Attachment && <Attachment file={message.localFile ?? attachment} onLongPress={openMenu} />}
      <View style={styles.content}>
        {deletedAt && <AppText tone="neutral">{t('chats.deleted')}</AppText>}
        {message.body !== '' && <MessageBodyText message={message} />}
        <MessageFooter message={message} isGroup={isGroup} status={status} unreadCount={unreadCount} />
      </View>
      {reactions && <ReactionChips message={message} />}
      {Boolean(message.refusalMessage) && (
        <AppText variant="bodySmall" tone="error">
          {message.refusalMessage}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '86%',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADIUS.bubble,
    boxShadow: SHADOWS.card,
  },
  imageCard: { width: 270 },
  ownSeriesStart: { borderTopRightRadius: SPACING.xs },
  otherSeriesStart: { borderTopLeftRadius: SPACING.xs },
  pressed: { opacity: 0.8 },
  quote: { maxWidth: SIZES.dialog },
  content: {
    maxWidth: 560,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
  },
});
