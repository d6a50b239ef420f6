import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCallStore } from '../../meetings/callStore';
import { useServices } from '../../services/servicesContext';
import { SPACING } from '../../theme/tokens';
import { CallButton } from './CallButton';

const SWITCH_ICONS = {
  microphone: { on: 'microphone', off: 'microphone-off' },
  camera: { on: 'video', off: 'video-off-outline' },
  speaker: { on: 'volume-high', off: 'volume-off' },
  screen: { on: 'monitor-share', off: 'monitor-share' },
};

export function CallControls({ session, onLeave }) {
  const { t } = useTranslation();
  const { canShareScreen, canFlipCamera } = useServices().meetingClient;
  const devices = useCallStore((state) => state.devices);
  const isSpeakerOn = useCallStore((state) => state.isSpeakerOn);

  function renderSwitch(name, isOn, onChange) {
    return (
      <CallButton
        role="switch"
        aria-checked={isOn}
        icon={SWITCH_ICONS[name][isOn ? 'on' : 'off']}
        label={t(`call.controls.${name}`)}
        variant={isOn ? 'highlighted' : 'plain'}
        onPress={() => onChange(!isOn)}
      />
    );
  }

  const renderDeviceSwitch = (device) =>
    renderSwitch(device, devices[device], (isOn) => session.setDevice(device, isOn));

  return (
    <View style={styles.controls}>
      {renderDeviceSwitch('microphone')}
      {renderDeviceSwitch('camera')}
      {canFlipCamera && (
        <CallButton
          icon="camera-flip-outline"
          label={t('call.controls.flip')}
          disabled={!devices.camera}
          onPress={session.flipCamera}
        />
      )}
      {renderSwitch('speaker', isSpeakerOn, session.setSpeaker)}
      {canShareScreen && renderDeviceSwitch('screen')}
      <CallButton icon="phone-hangup" label={t('call.controls.leave')} variant="hangUp" onPress={onLeave} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
