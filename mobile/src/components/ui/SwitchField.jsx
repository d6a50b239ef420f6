import { StyleSheet, View } from 'react-native';
import { Switch, useTheme } from 'react-native-paper';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Touchable } from './Touchable';

/** The whole row toggles the switch, which alone is exposed to assistive technology. */
export function SwitchField({ label, hint, error, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <AppText variant="bodyLarge">{label}</AppText>
        <FieldMessage hint={hint} error={error} />
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        color={colors.primary}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
