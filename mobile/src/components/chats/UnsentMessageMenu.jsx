import { useTranslation } from 'react-i18next';
import { buildCopyMenuItem } from '../../chats/copyMenuItem';
import { useMessenger } from '../../chats/useMessenger';
import { MenuDialog } from '../ui/MenuDialog';

export function UnsentMessageMenu({ message, onClose }) {
  const { t } = useTranslation();
  const { queue } = useMessenger();
  const items = [
    message.isFailed && {
      label: t('common.retry'),
      icon: 'refresh',
      onPress: () => queue.retryChat(message.chatId),
    },
    buildCopyMenuItem(message, t),
    {
      label: t('common.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => queue.removeEntry(message),
    },
  ];
  return (
    <MenuDialog
      title={t(message.isFailed ? 'chats.notSent' : 'chats.queued')}
      items={items}
      onClose={onClose}
    />
  );
}
