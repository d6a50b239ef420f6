import { Platform, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SIZES, SPACING } from '../../theme/tokens';

// Safari ends a composition before its last key event, which then has only this code.
const INPUT_METHOD_KEY_CODE = 229;

/** Grows with its text. On the web, Enter calls `onSubmit` and Shift+Enter starts a new line. */
export function MessageTextInput({ ref, value, onChange, onSubmit }) {
  const label = useFormatter().t('chats.message');
  const { colors } = useTheme();
  const styles = useStyles();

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
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.secondaryText}
      value={value}
      onChangeText={onChange}
      style={styles.input}
      {...(Platform.OS === 'web' && { rows: 1, enterKeyHint: 'send', onKeyPress: submitOnEnter })}
    />
  );
}

const useStyles = createThemedStyles(({ colors, fonts }) => ({
  input: {
    ...fonts.bodyLarge,
    color: colors.text,
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 132,
    paddingTop: 11,
    paddingBottom: 11,
    paddingRight: SPACING.md,
    ...Platform.select({ web: { fieldSizing: 'content', outlineStyle: 'none' } }),
  },
}));
