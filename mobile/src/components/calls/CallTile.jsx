import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useCallStore } from '../../meetings/callStore';
import { useServices } from '../../services/servicesContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { NameAvatar } from '../ui/NameAvatar';
import { TileLabel } from './TileLabel';

const MIN_AVATAR_SIZE = 28;
const MAX_AVATAR_SIZE = 112;
const MIN_NAMED_TILE_SIZE = 64;
const MIN_CAPTIONED_TILE_SIZE = 150;

function listStates({ isConnected, devices }, isSpeaking) {
  if (!isConnected) return ['reconnecting'];
  const states = [
    !devices.microphone && 'muted',
    devices.microphone && isSpeaking && 'speaking',
    devices.screen && 'presenting',
  ];
  return states.filter(Boolean);
}

export function CallTile({ tile, frame }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { VideoView } = useServices().meetingClient;
  const { userId, name, avatarUrl, devices, isLocal } = tile;
  const isSpeaking = useCallStore(({ speech }) =>
    isLocal ? speech.isLocalSpeaking : speech.remoteUserIds.includes(userId),
  );
  const states = listStates(tile, isSpeaking);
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
        <NameAvatar name={name} avatarUrl={avatarUrl} size={avatarSize} />
      )}
      {!hasVideo && captionState && shortSide >= MIN_CAPTIONED_TILE_SIZE && (
        <AppText tone="neutral">{t(`call.tileStates.${captionState}`)}</AppText>
      )}
      <TileLabel name={shortSide >= MIN_NAMED_TILE_SIZE ? label : null} states={states} />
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
  outline: { borderWidth: 3, borderRadius: RADIUS.card },
});
