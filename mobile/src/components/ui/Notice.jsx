import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { scaleWithText } from '../../theme/fontScale';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONE_ICONS = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

/** An inline message, with an optional action. */
export function Notice({ message, tone = 'primary', icon, actionLabel, onAction, style }) {
  const { tones } = useTheme();
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].tint }, style]}
    >
      <View style={[styles.message, { flexBasis: scaleWithText(200) }]}>
        <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-outline'} tone={tone} />
        <AppText style={styles.text}>{message}</AppText>
      </View>
      {onAction && <ActionButton variant="text" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
  },
  message: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: SPACING.sm, padding: 12 },
  text: { flex: 1 },
});
