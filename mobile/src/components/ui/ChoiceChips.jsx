import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Chooses among `options` (`{ value, label }`). With `isMultiple`, `value` is an array. */
export function ChoiceChips({ options, value, onChange, isMultiple, ...frameProps }) {
  const { colors, tones } = useTheme();

  function renderChip(option) {
    const isChecked = isMultiple ? value.includes(option.value) : value === option.value;
    const toggleOption = () =>
      isChecked ? value.filter((item) => item !== option.value) : [...value, option.value];
    const colorStyle = isChecked
      ? { backgroundColor: tones.primary.tint, borderColor: colors.primary }
      : { backgroundColor: colors.card, borderColor: colors.strongBorder };
    return (
      <Touchable
        key={String(option.value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isChecked}
        onPress={() => onChange(isMultiple ? toggleOption() : option.value)}
        style={styles.target}
      >
        <View style={[styles.chip, colorStyle]}>
          {isChecked && <Icon name="check" size={16} tone="primary" />}
          <AppText tone={isChecked ? 'primary' : undefined} style={styles.label}>
            {option.label}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={frameProps.label} style={styles.group}>
        {options.map(renderChip)}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    backgroundColor: 'transparent',
  },
  chip: {
    minHeight: 36,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
