import { StyleSheet, View } from 'react-native';
import { MEDIA_COLORS, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const STATE_ICONS = {
  reconnecting: { name: 'wifi-alert', tone: 'warning' },
  muted: { name: 'microphone-off', tone: 'error' },
  speaking: { name: 'waveform', tone: 'success' },
  presenting: { name: 'monitor-share', tone: 'primary' },
};

/** `name` is null on a tile that has room for icons only. */
export function TileLabel({ name, states }) {
  if (name === null && states.length === 0) return null;
  return (
    <View style={styles.label}>
      {states.map((state) => (
        <Icon key={state} size={14} {...STATE_ICONS[state]} />
      ))}
      {name !== null && (
        <AppText variant="labelMedium" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {name}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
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
});
