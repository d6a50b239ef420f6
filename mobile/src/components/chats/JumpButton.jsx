import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function JumpButton({ icon, label, onPress, style }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor: colors.card }, style]}>
      <Icon name={icon} tone="primary" />
      <AppText variant="labelLarge" tone="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.overlay,
  },
});
