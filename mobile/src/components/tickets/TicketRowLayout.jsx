import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

/** The list row of a ticket. `value` sits beside the device, and `children` are the chips at the foot. */
export function TicketRowLayout({ ticket, caption, value, valueTone, isSelected, onPress, children }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.row, isSelected && { backgroundColor: tones.primary.tint }]}
    >
      <View style={styles.heading}>
        <AppText variant="titleMedium" numberOfLines={2} style={styles.device}>
          {ticket.device}
        </AppText>
        {Boolean(value) && (
          <AppText variant="labelLarge" tone={valueTone}>
            {value}
          </AppText>
        )}
      </View>
      <AppText numberOfLines={1}>{ticket.problem}</AppText>
      <AppText variant="bodySmall" tone="neutral" numberOfLines={1}>
        {t('numberSign') + ticket.number} · {caption}
      </AppText>
      <Row style={styles.chips}>{children}</Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  device: { flex: 1 },
  chips: { marginTop: 6 },
});
