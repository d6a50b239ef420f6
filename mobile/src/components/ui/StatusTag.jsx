import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

export function StatusTag({ label, tone = 'neutral', style }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].tint }, style]}>
      <AppText variant="labelMedium" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
