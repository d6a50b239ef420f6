import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** A figure above its label. A missing `value` shows a dash. */
export function DeskFigureTile({ label, value, tone, onPress }) {
  const { colors, tones } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tone ? tones[tone].tint : colors.mutedPanel }]}
    >
      <AppText variant="titleLarge" tone={tone}>
        {value ?? '–'}
      </AppText>
      <AppText variant="bodySmall" tone={tone ?? 'neutral'}>
        {label}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: 12, borderRadius: RADIUS.control },
});
