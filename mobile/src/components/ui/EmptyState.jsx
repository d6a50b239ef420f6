import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function EmptyState({ icon, message, actionLabel, onAction, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.mutedPanel, borderColor: colors.border }, style]}>
      <Icon name={icon} size={32} />
      <AppText tone="neutral" style={styles.message}>
        {message}
      </AppText>
      {onAction && <ActionButton variant="secondary" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: 12, padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
  message: { textAlign: 'center' },
});
