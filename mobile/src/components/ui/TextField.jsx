import { Platform, StyleSheet } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { FieldFrame } from './FieldFrame';

export function TextField({ label, hint, error, value, onChange, multiline, ...props }) {
  const { colors, fonts } = useTheme();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        dense
        accessibilityLabel={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        error={Boolean(error)}
        multiline={multiline}
        style={{ backgroundColor: colors.card, fontSize: fonts.bodyLarge.fontSize }}
        contentStyle={multiline ? styles.multiline : styles.singleLine}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A browser's input has an intrinsic width, which would stop two fields from sharing a row.
  singleLine: { width: 0, minWidth: '100%', ...Platform.select({ web: { textOverflow: 'ellipsis' } }) },
  // A native input grows with its text by itself.
  multiline: {
    minHeight: 88,
    paddingTop: 12,
    paddingBottom: 12,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
