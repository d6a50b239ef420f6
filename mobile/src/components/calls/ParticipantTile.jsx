import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PersonAvatar } from '../ui/PersonAvatar';
import { useServices } from '../../services/servicesContext';
import { MEDIA_COLORS, RADIUS, SPACING } from '../../theme/tokens';

const MIN_AVATAR_SIZE = 20;
const MAX_AVATAR_SIZE = 112;
const MIN_CAPTIONED_TILE_SIZE = 150;

const STATE_ICONS = {
  reconnecting: { name: 'wifi-alert', tone: 'warning' },
  muted: { name: 'microphone-off', tone: 'error' },
  speaking: { name: 'waveform', tone: 'success' },
  presenting: { name: 'monitor-share', tone: 'primary' },
};

function listStates({ isConnected, isSpeaking, devices }) {
  if (!isConnected) return ['reconnecting'];
  const states = [
    !devices.microphone && 'muted',
    devices.microphone && isSpeaking && 'speaking',
    devices.screen && 'presenting',
  ];
  return states.filter(Boolean);
}

export function ParticipantTile({ tile, frame }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { VideoView } = useServices().meetingClient;
  const { userId, name, avatarUrl, devices, isLocal } = tile;
  const states = listStates(tile);
  const label = isLocal ? t('call.you') : name;
  const shortSide = Math.min(frame.width, frame.height);
  const avatarSize = Math.max(MIN_AVATAR_SIZE, Math.min(MAX_AVATAR_SIZE, Math.round(shortSide * 0.42)));
  // The own screen is not shown, because it would contain itself.
  const hasVideo = devices.screen ? !isLocal : devices.camera;
  const captionState = states.find((state) => state === 'reconnecting' || state === 'presenting');

  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...states.map((state) => t(`call.tileStates.${state}`))].join(', ')}
      style={[styles.tile, frame, { backgroundColor: isLocal ? tones.neutral.tint : colors.mutedPanel }]}
    >
      {hasVideo ? (
        <VideoView userId={userId} isLocal={isLocal} fit={devices.screen ? 'contain' : 'cover'} />
      ) : (
        <PersonAvatar name={name} avatarUrl={avatarUrl} size={avatarSize} />
      )}
      {!hasVideo && captionState && shortSide >= MIN_CAPTIONED_TILE_SIZE && (
        <AppText tone="neutral">{t(`call.tileStates.${captionState}`)}</AppText>
      )}
      <View style={styles.nameTag}>
        {states.map((state) => (
          <Icon key={state} size={14} {...STATE_ICONS[state]} />
        ))}
        <AppText variant="labelMedium" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {label}
        </AppText>
      </View>
      {states.includes('speaking') && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.success }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  nameTag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '88%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  name: { flexShrink: 1, color: MEDIA_COLORS.foreground },
  outline: { borderWidth: 3, borderRadius: RADIUS.card },
});
