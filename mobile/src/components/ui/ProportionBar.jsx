import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../theme/tokens';

/** A bar filled to `fraction`, from 0 to 1. Decorative: the text beside it carries the figure. */
export function ProportionBar({ fraction, tone = 'primary' }) {
  const { tones } = useTheme();
  const width = `${Math.min(Math.max(fraction, 0), 1) * 100}%`;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: tones[tone].tint }]}>
      <View style={[styles.fill, { width, backgroundColor: tones[tone].color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginTop: SPACING.xs, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADIUS.pill },
});
