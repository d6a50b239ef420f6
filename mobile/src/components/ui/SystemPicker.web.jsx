import { dateSchema, timeSchema } from '@daybench/rules/commonSchemas';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';

const VALUE_SCHEMAS = { date: dateSchema, time: timeSchema };

/**
 * Lays the browser's own input over `children`. It shows only while focused, because browsers format it
 * in their language, which may not be the app's.
 */
export function SystemPicker({ mode, label, value, onChange, children }) {
  const { dark, colors, fonts } = useTheme();
  // Holds incomplete input while the field has focus, and is null otherwise.
  const [draft, setDraft] = useState(null);

  function handleChange({ target }) {
    if (draft !== null) setDraft(target.value);
    if (VALUE_SCHEMAS[mode].safeParse(target.value).success) onChange(target.value);
  }

  const themeStyle = {
    opacity: draft === null ? 0 : 1,
    color: colors.text,
    background: colors.card,
    border: `2px solid ${colors.primary}`,
    colorScheme: dark ? 'dark' : 'light',
    fontFamily: fonts.bodyLarge.fontFamily,
    fontSize: fonts.bodyLarge.fontSize,
  };

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        value={draft ?? value ?? ''}
        onChange={handleChange}
        onClick={(event) => event.currentTarget.showPicker?.()}
        onFocus={() => setDraft(value ?? '')}
        onBlur={() => setDraft(null)}
        style={{ ...INPUT_STYLE, ...themeStyle }}
      />
    </View>
  );
}

const INPUT_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: '0 12px',
  borderRadius: RADIUS.control,
  outline: 'none',
  appearance: 'none',
};
