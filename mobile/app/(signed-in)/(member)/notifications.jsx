import { useTranslation } from 'react-i18next';
import { markAllNotificationsRead, markNotificationRead } from '../../../src/api/inboxApi';
import { IconAction } from '../../../src/components/ui/IconAction';
import { IconTile } from '../../../src/components/ui/IconTile';
import { ListRow } from '../../../src/components/ui/ListRow';
import { ResourceList } from '../../../src/components/ui/ResourceList';
import { Screen } from '../../../src/components/ui/Screen';
import { SubmitError } from '../../../src/components/ui/SubmitError';
import { useSubmit } from '../../../src/data/useSubmit';
import { useFormatter } from '../../../src/i18n/useFormatter';
import { openRecord } from '../../../src/navigation/navigationActions';
import { getNotificationIcon } from '../../../src/notifications/notificationIcon';
import {
  useNotifications,
  useUnreadNotificationCount,
} from '../../../src/notifications/notificationResources';

export default function InboxScreen() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const notifications = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useSubmit(markNotificationRead);
  const markAllRead = useSubmit(markAllNotificationsRead);

  function openNotification(notification) {
    if (!notification.readAt) markRead.submit(notification.id);
    openRecord(notification);
  }

  function renderNotification(notification) {
    const { text, createdAt, readAt } = notification;
    const time = formatInstant(createdAt, 'dateTime');
    return (
      <ListRow
        title={text}
        subtitle={readAt ? time : `${t('notifications.unread')} · ${time}`}
        leading={<IconTile icon={getNotificationIcon(notification)} tone={readAt ? 'neutral' : 'primary'} />}
        trailing={null}
        onPress={() => openNotification(notification)}
      />
    );
  }

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        unreadCount > 0 && (
          <IconAction icon="check-all" label={t('notifications.markAllRead')} onPress={markAllRead.submit} />
        )
      }
    >
      <ResourceList
        resource={notifications}
        header={markAllRead.error && <SubmitError submission={markAllRead} />}
        renderItem={renderNotification}
        empty={{ icon: 'bell-outline', message: t('notifications.empty') }}
      />
    </Screen>
  );
}
