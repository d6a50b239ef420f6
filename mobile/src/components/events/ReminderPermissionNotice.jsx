import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceStore } from '../../device/deviceStore';
import { openAppSettings } from '../../device/systemSettings';
import { queueReminderSync } from '../../events/reminderSync';
import { useServices } from '../../services/servicesContext';
import { Notice } from '../ui/Notice';

/** Asks for the notification permission on a phone, at the moment when its use is evident. */
export function ReminderPermissionNotice() {
  const { t } = useTranslation();
  const { push } = useServices();
  const isForeground = useDeviceStore((state) => state.isForeground);
  const [isGranted, setIsGranted] = useState(true);
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    if (isForeground && push.firesWhenClosed) push.isRegistered().then(setIsGranted);
  }, [push, isForeground]);

  async function requestPermission() {
    setIsGranted(await push.register());
    setHasAsked(true);
    queueReminderSync(push);
  }

  if (isGranted) return null;
  return (
    <Notice
      icon="bell-off-outline"
      message={t('events.permissionHint')}
      actionLabel={hasAsked ? t('common.openSettings') : t('notifications.allow')}
      onAction={hasAsked ? openAppSettings : requestPermission}
    />
  );
}
