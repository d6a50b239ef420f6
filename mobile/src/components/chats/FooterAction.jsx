import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

// Extends the 16-point line to a full touch target. It is padding because browsers ignore hitSlop.
const TARGET_PADDING = 14;

export function FooterAction({ icon, label, color, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="labelMedium" style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: TARGET_PADDING,
    marginVertical: -TARGET_PADDING,
    paddingHorizontal: 8,
    marginHorizontal: -8,
    backgroundColor: 'transparent',
  },
});
