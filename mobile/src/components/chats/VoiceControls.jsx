import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatTimer } from '../../i18n/formatTimer';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';

export function VoiceControls({ durationMs, positionMs = 0, isPlaying, disabled, onToggle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = `${Math.min(100, (positionMs / durationMs) * 100)}%`;
  return (
    <View style={styles.controls}>
      <IconAction
        isFilled
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'chats.pauseVoice' : 'chats.playVoice')}
        disabled={disabled}
        onPress={onToggle}
      />
      <View style={[styles.track, { backgroundColor: colors.strongBorder }]}>
        <View style={[styles.progress, { width, backgroundColor: colors.readMark }]} />
      </View>
      <AppText variant="labelMedium">{formatTimer(positionMs || durationMs)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { width: 210, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
  progress: { height: SPACING.xs },
});
