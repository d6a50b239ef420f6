import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listDayChips } from '../../attendance/dayDescription';
import { SPACING } from '../../theme/tokens';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

export function DayChips({ day }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.chips}>
      {listDayChips(day, t).map((chip) => (
        <StatusTag key={chip.label} {...chip} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, gap: SPACING.xs },
});
