import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';

/** Only draws the state: react-native-web's Switch would add a second, smaller control inside the row. */
export function SwitchTrack({ value }) {
  const { colors } = useTheme();
  const trackStyle = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.fieldBorder };
  const thumbStyle = value
    ? { backgroundColor: colors.onPrimary, transform: 'translateX(20px)' }
    : { backgroundColor: colors.secondaryText };
  return (
    <View style={[styles.track, trackStyle]}>
      <View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 44, height: 24, padding: 3, borderRadius: RADIUS.pill, borderWidth: 1 },
  thumb: { width: 16, height: 16, borderRadius: RADIUS.pill, transitionDuration: '120ms' },
});
