import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { SwitchTrack } from './SwitchTrack';
import { Touchable } from './Touchable';

/** The whole row is the switch, because the track alone is smaller than a touch target. */
export function SwitchField({ label, hint, error, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={error || hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="bodyLarge">{label}</AppText>
        <FieldMessage hint={hint} error={error} />
      </View>
      <View aria-hidden>
        <SwitchTrack value={value} disabled={disabled} onChange={onChange} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    backgroundColor: 'transparent',
  },
  texts: { flex: 1 },
});
