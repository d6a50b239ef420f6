import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../contacts/directoryEntries';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { StatusTag } from '../ui/StatusTag';

const STATUS_TONES = { new: 'success', problem: 'error' };

export function ImportRow({ item }) {
  const { t } = useTranslation();
  const { row, name, email, phone, department, title, status, problems } = item;
  const lines = [joinDetails(email, phone), joinDetails(title, department)].filter(Boolean);
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.name}>
          <AppText variant="bodySmall" tone="neutral">
            {t('staffImport.rowNumber', { row })}
          </AppText>
          {name && <AppText variant="bodyLarge">{name}</AppText>}
        </View>
        <StatusTag label={t(`staffImport.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      {lines.length > 0 && <AppText tone="neutral">{lines.join('\n')}</AppText>}
      {problems.length > 0 && (
        <AppText tone="error">{problems.map(({ message }) => message).join('\n')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 12, gap: 2 },
  header: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1 },
});
