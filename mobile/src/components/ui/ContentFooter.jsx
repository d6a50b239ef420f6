import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../theme/tokens';

/** The actions under a ScrollContent: a bar across a phone, and a card where the window is wider than a form. */
export function ContentFooter(props) {
  const { colors } = useTheme();
  const isCard = useWindowDimensions().width > SIZES.formContent;
  const colorStyle = { backgroundColor: isCard ? colors.card : colors.page, borderColor: colors.border };
  return <View style={[styles.footer, isCard && styles.card, colorStyle]} {...props} />;
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    gap: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  card: {
    margin: SPACING.md,
    marginTop: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.raised,
  },
});
