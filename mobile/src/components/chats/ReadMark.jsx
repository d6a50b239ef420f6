import { useTheme } from 'react-native-paper';
import { useConversationContext } from '../../chats/conversationContext';
import { useFormatter } from '../../i18n/useFormatter';
import { FooterAction } from './FooterAction';

export function ReadMark({ message, isGroup, unreadCount }) {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { openDialog } = useConversationContext();
  const showReaders = () => openDialog('readers', message);
  if (!unreadCount) {
    const label = t(isGroup ? 'chats.readByAll' : 'chats.read');
    return <FooterAction icon="check-all" label={label} color={colors.readMark} onPress={showReaders} />;
  }
  const label = isGroup ? t('chats.unreadCount', { count: unreadCount }) : t('chats.unread');
  return <FooterAction icon="check" label={label} color={colors.secondaryText} onPress={showReaders} />;
}
