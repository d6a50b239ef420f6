import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Toast from 'react-native-toast-message';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function ToastCard({ message, icon, tone, onPress }) {
  const { colors } = useTheme();

  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <View aria-live="polite" style={styles.frame}>
      <Touchable
        testID="toast"
        onPress={handlePress}
        style={[styles.card, { backgroundColor: colors.card, borderColor: colors.strongBorder }]}
      >
        <Icon name={icon} tone={tone} />
        <AppText numberOfLines={4} style={styles.message}>
          {message}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The side padding leaves the header's back button and first action uncovered.
  frame: { maxWidth: '100%', paddingHorizontal: SIZES.header, pointerEvents: 'box-none' },
  card: {
    maxWidth: SIZES.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 12,
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: SHADOWS.overlay,
  },
  message: { flexShrink: 1 },
});
