import { useTranslation } from 'react-i18next';
import { openAppSettings } from '../../device/systemSettings';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useServices } from '../../services/servicesContext';
import { Notice } from '../ui/Notice';

/** Asks for the notification permission on a phone, at the moment when its use is evident. */
export function ReminderPermissionNotice() {
  const { t } = useTranslation();
  const { push } = useServices();
  const { isGranted, hasAsked, requestPermission } = useNotificationPermission();

  if (!push.firesWhenClosed || isGranted !== false) return null;
  return (
    <Notice
      icon="bell-off-outline"
      message={t('events.permissionHint')}
      actionLabel={hasAsked ? t('common.openSettings') : t('notifications.allow')}
      onAction={hasAsked ? openAppSettings : requestPermission}
    />
  );
}
