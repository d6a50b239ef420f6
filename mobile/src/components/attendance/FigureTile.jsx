import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatFigure } from '../../attendance/figureDescription';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** `figure` is `{ label, text, detail, tone }`. `isSelected` is left out unless the tile is a filter. */
export function FigureTile({ figure, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={formatFigure(figure)}
      aria-pressed={isSelected}
      onPress={() => onPress()}
      style={[
        styles.tile,
        { backgroundColor: colors.mutedPanel },
        isSelected && { borderColor: colors.primary },
      ]}
    >
      <AppText variant="titleLarge" tone={figure.tone} style={styles.text}>
        {figure.text}
      </AppText>
      <AppText variant="bodySmall" tone="neutral" style={styles.text}>
        {[figure.label, figure.detail].filter(Boolean).join('\n')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  text: { textAlign: 'center' },
});
