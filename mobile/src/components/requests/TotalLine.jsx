import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

/** The duration or total that follows from a form's fields. */
export function TotalLine({ label, value }) {
  const { tones } = useTheme();
  return (
    <Row
      accessible
      role="status"
      aria-live="polite"
      style={[styles.line, { backgroundColor: tones.primary.tint }]}
    >
      <AppText variant="labelLarge">{label}</AppText>
      <AppText variant="titleLarge" tone="primary">
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
});
