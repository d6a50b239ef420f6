import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CapacityNotice } from '../meetings/CapacityNotice';
import { Notice } from '../ui/Notice';
import { CAN_OPEN_SETTINGS, openAppSettings } from '../../device/systemSettings';
import { setDeviceError, useCallStore } from '../../meetings/callStore';
import { SPACING } from '../../theme/tokens';

export function CallNotices({ meeting, session, isAlone }) {
  const { t } = useTranslation();
  const { serverStatus, mediaStatus, deviceErrors, participants } = useCallStore();
  const hasInvitee = (attendance) => meeting?.invitees.some((invitee) => invitee.attendance === attendance);

  function renderConnectionNotice() {
    if (serverStatus === 'reconnecting' || mediaStatus === 'reconnecting')
      return <Notice tone="warning" icon="wifi-alert" message={t('call.connectionLost')} />;
    if (mediaStatus === 'failed')
      return (
        <Notice
          tone="error"
          message={t('call.mediaFailed')}
          actionLabel={t('common.retry')}
          onAction={session.connectMedia}
        />
      );
    if (!isAlone || serverStatus === 'joining') return null;
    if (hasInvitee('ringing')) return <Notice icon="phone-ring-outline" message={t('call.ringing')} />;
    return (
      <Notice
        icon="account-clock-outline"
        message={hasInvitee('missed') ? t('call.noAnswer') : t('call.alone')}
      />
    );
  }

  function renderDeviceNotice([device, error]) {
    const action =
      error.code === 'denied' && CAN_OPEN_SETTINGS
        ? { actionLabel: t('common.openSettings'), onAction: openAppSettings }
        : { actionLabel: t('common.close'), onAction: () => setDeviceError(device, null) };
    const message = error.status ? error.message : t(`call.deviceErrors.${device}.${error.code}`);
    return <Notice key={device} tone="warning" message={message} {...action} />;
  }

  return (
    <View style={styles.notices}>
      {renderConnectionNotice()}
      {Object.entries(deviceErrors)
        .filter(([, error]) => error)
        .map(renderDeviceNotice)}
      <CapacityNotice personCount={participants.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
