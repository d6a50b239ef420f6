import { useSegments } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Toast from 'react-native-toast-message';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function ToastCard({ message, icon, tone, onPress }) {
  const { colors } = useTheme();
  const isOverTab = useSegments().includes('(tabs)');

  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <View aria-live="polite" style={[styles.frame, isOverTab && styles.frameOverTab]}>
      <Touchable
        testID="toast"
        onPress={handlePress}
        style={[styles.card, { backgroundColor: colors.card, borderColor: colors.strongBorder }]}
      >
        <Icon name={icon} tone={tone} />
        <AppText numberOfLines={7} style={styles.message}>
          {message}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The card covers a phone's whole title, and leaves its back button and first action uncovered.
  frame: { width: '100%', alignItems: 'center', paddingHorizontal: SIZES.header, pointerEvents: 'box-none' },
  frameOverTab: { paddingLeft: SPACING.sm },
  card: {
    width: '100%',
    maxWidth: SIZES.dialog,
    minHeight: SIZES.header - SPACING.sm,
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
