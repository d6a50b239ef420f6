import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function CardAction({ icon, label, disabled, onPress }) {
  const { tones } = useTheme();
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.action, { backgroundColor: tones.primary.tint }]}
    >
      <Icon name={icon} size={24} tone="primary" />
      <AppText variant="labelLarge" tone="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 12,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { textAlign: 'center' },
});
