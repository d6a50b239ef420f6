import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The outlined face of a field whose value is picked, not typed. */
export function FieldBox({ text, placeholder, icon, hasError }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.box,
        { borderColor: hasError ? colors.error : colors.fieldBorder, backgroundColor: colors.card },
      ]}
    >
      <AppText variant="bodyLarge" tone={text ? undefined : 'neutral'} style={styles.text}>
        {text || placeholder}
      </AppText>
      <Icon name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
