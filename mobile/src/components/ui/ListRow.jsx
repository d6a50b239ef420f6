import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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
      <View style={styles.texts}>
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
      {trailing === undefined && onPress ? <Icon name="chevron-right" /> : trailing}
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
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
