import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { scaleWithText } from '../../theme/fontScale';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// `value` and `trailing` wrap under the texts rather than leave them less than this.
const MIN_TEXT_WIDTH = 116;

/**
 * A row that starts with `icon` or `leading` and ends with `value` or `trailing`. `children` go under the
 * subtitle. A pressable row without `trailing` shows a chevron.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  isSelected,
  onPress,
  children,
  ...props
}) {
  const { tones } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress && (() => onPress())}
      style={[styles.row, isSelected && { backgroundColor: tones.primary.tint }]}
      {...props}
    >
      {icon ? <Icon name={icon} tone={tone} size={22} /> : leading}
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: scaleWithText(MIN_TEXT_WIDTH) }]}>
          <AppText variant="bodyLarge" tone={tone}>
            {title}
          </AppText>
          {Boolean(subtitle) && <AppText tone="neutral">{subtitle}</AppText>}
          {children}
        </View>
        {value !== undefined && (
          <AppText tone="neutral" style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
      </View>
      {trailing === undefined && Boolean(onPress) && <Icon name="chevron-right" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { flexShrink: 1 },
});
