import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DISPLAYED_FIGURES } from '../../attendance/figureDescription';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { SheetColumns } from './SheetColumns';

export function SheetTableHeader({ searchField }) {
  const { t } = useTranslation();
  return (
    <SheetColumns name={searchField} style={styles.header}>
      {DISPLAYED_FIGURES.map((name) => (
        <AppText key={name} variant="labelMedium" tone="neutral" style={styles.label}>
          {t(`attendance.figures.${name}`)}
        </AppText>
      ))}
    </SheetColumns>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -SPACING.sm },
  label: { textAlign: 'center' },
});
