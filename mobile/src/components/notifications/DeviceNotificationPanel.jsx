import { useTranslation } from 'react-i18next';
import { CAN_OPEN_SETTINGS, openAppSettings } from '../../device/systemSettings';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

export function DeviceNotificationPanel() {
  const { t } = useTranslation();
  const { isGranted, hasAsked, requestPermission } = useNotificationPermission();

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
