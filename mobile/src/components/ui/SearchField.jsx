import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconAction } from './IconAction';

export function SearchField({ value, onChange, label, style, ...props }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <TextInput
        role="searchbox"
        aria-label={label ?? t('common.search')}
        placeholder={label ?? t('common.search')}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          {
            fontFamily: fonts.bodyLarge.fontFamily,
            fontSize: fonts.bodyLarge.fontSize,
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: colors.strongBorder,
            paddingRight: value === '' ? SPACING.sm : SIZES.touchTarget,
          },
        ]}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconAction icon="close" label={t('common.clear')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: SIZES.touchTarget,
    paddingLeft: 40,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
