import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '../../notifications/notificationResources';
import { IconAction } from '../ui/IconAction';

export function InboxButton() {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconAction
      icon="bell-outline"
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
