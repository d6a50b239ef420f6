import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { showInfoToast } from '../../feedback/toasts';
import { useCallStore } from '../../meetings/callStore';
import { describeCallOutcome } from '../../meetings/meetingText';
import { openCallScreen } from '../../meetings/useStartCall';
import { MEDIA_COLORS, PALETTES, SIZES, SPACING } from '../../theme/tokens';
import { CallClock } from './CallClock';

export function OngoingCallBar({ meetingId }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const devices = useCallStore((state) => state.devices);
  const icons = [
    devices.microphone ? 'microphone' : 'microphone-off',
    devices.camera && 'video',
    devices.screen && 'monitor-share',
  ];

  useEffect(() => {
    return useCallStore.subscribe(({ outcome }) => {
      if (outcome) showInfoToast(describeCallOutcome(outcome, t));
    });
  }, [t]);

  return (
    <Touchable
      aria-label={t('call.return')}
      onPress={() => openCallScreen(meetingId)}
      style={[styles.bar, { minHeight: SIZES.touchTarget + insets.top, paddingTop: insets.top }]}
    >
      <StatusBar style="light" />
      {icons.filter(Boolean).map((name) => (
        <Icon key={name} name={name} color={MEDIA_COLORS.foreground} />
      ))}
      <AppText variant="labelLarge" style={styles.text}>
        {t('call.return')}
      </AppText>
      <CallClock style={styles.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: PALETTES.light.success,
  },
  text: { color: MEDIA_COLORS.foreground, fontVariant: ['tabular-nums'] },
});
