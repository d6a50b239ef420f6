import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export function HelpEvent({ text }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.event, { backgroundColor: colors.mutedPanel }]}>
      <AppText tone="neutral" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  event: {
    alignSelf: 'center',
    margin: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  text: { textAlign: 'center' },
});
