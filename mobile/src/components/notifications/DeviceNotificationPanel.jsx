import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceStore } from '../../device/deviceStore';
import { CAN_OPEN_SETTINGS, openAppSettings } from '../../device/systemSettings';
import { useServices } from '../../services/servicesContext';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

export function DeviceNotificationPanel() {
  const { t } = useTranslation();
  const { push } = useServices();
  const isForeground = useDeviceStore((state) => state.isForeground);
  const [isGranted, setIsGranted] = useState(null);
  const [hasAsked, setHasAsked] = useState(false);

  // Checked again on return from the system's settings.
  useEffect(() => {
    if (isForeground) push.isRegistered().then(setIsGranted);
  }, [push, isForeground]);

  async function requestPermission() {
    setIsGranted(await push.register());
    setHasAsked(true);
  }

  return (
    <Panel title={t('notifications.onDevice')}>
      <AppText tone="neutral">{t('notifications.deviceHint')}</AppText>
      {isGranted && <Notice tone="success" message={t('notifications.allowed')} />}
      {isGranted === false && !hasAsked && (
        <ActionButton variant="secondary" label={t('notifications.allow')} onPress={requestPermission} />
      )}
      {!isGranted && hasAsked && (
        <Notice
          tone="warning"
          message={t('notifications.blocked')}
          actionLabel={t('common.openSettings')}
          onAction={CAN_OPEN_SETTINGS ? openAppSettings : undefined}
        />
      )}
    </Panel>
  );
}
