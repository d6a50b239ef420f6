import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SIZES, SPACING } from '../../theme/tokens';

// Safari ends a composition before its last key event, which then has only this code.
const INPUT_METHOD_KEY_CODE = 229;

/** Grows with its text. On the web, Enter calls `onSubmit` and Shift+Enter starts a new line. */
export function MessageTextInput({ ref, value, onChange, onSubmit }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();

  function submitOnEnter(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY_CODE) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextInput
      ref={ref}
      multiline
      aria-label={t('chats.message')}
      placeholder={t('chats.message')}
      placeholderTextColor={colors.secondaryText}
      value={value}
      onChangeText={onChange}
      style={[styles.input, fonts.bodyLarge, { color: colors.text }]}
      {...(Platform.OS === 'web' && { rows: 1, enterKeyHint: 'send', onKeyPress: submitOnEnter })}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 132,
    paddingTop: 11,
    paddingBottom: 11,
    paddingRight: SPACING.md,
    ...Platform.select({ web: { fieldSizing: 'content', outlineStyle: 'none' } }),
  },
});
