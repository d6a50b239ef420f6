import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ReadMark } from './ReadMark';
import { RetryMark } from './RetryMark';

/** The time and, on an own message, its `status`: 'queued', 'failed', 'sent', 'unread' or 'read'. */
export function MessageFooter({ message, isGroup, status, unreadCount }) {
  const { t, formatInstant } = useFormatter();
  const time = formatInstant(message.sentAt, 'time');
  return (
    <View style={styles.footer}>
      <AppText variant="bodySmall" tone="neutral">
        {message.editedAt ? t('chats.editedAt', { time }) : time}
      </AppText>
      {status === 'queued' && (
        <View accessible role="img" aria-label={t('chats.queued')}>
          <Icon name="clock-outline" size={14} />
        </View>
      )}
      {status === 'failed' && <RetryMark chatId={message.chatId} />}
      {(status === 'read' || status === 'unread') && (
        <ReadMark message={message} isGroup={isGroup} unreadCount={unreadCount} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
