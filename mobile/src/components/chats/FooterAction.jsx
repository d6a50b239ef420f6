import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

// Extends the 16-point line to a full touch target.
const HIT_SLOP = 14;

export function FooterAction({ icon, label, color, onPress }) {
  return (
    <Touchable hitSlop={HIT_SLOP} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="labelMedium" style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Browsers ignore hitSlop, so padding enlarges the target there.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: 6,
    margin: -6,
    backgroundColor: 'transparent',
  },
});
