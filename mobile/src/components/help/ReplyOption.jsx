import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** A ready-made reply. Unlike a button's, its label wraps. It is disabled without `onPress`. */
export function ReplyOption({ label, onPress }) {
  const { tones } = useTheme();
  return (
    <Touchable
      disabled={!onPress}
      onPress={onPress}
      style={[styles.option, { backgroundColor: tones.primary.tint }]}
    >
      <AppText variant="labelLarge" tone="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
