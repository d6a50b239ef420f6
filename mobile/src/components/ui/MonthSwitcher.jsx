import { addMonthsToMonth } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

/** `month` is 'YYYY-MM'. */
export function MonthSwitcher({ month, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <View style={styles.row}>
      <IconAction
        icon="chevron-left"
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonthsToMonth(month, -1))}
      />
      <AppText variant="titleMedium" aria-live="polite" style={styles.title}>
        {formatDate(`${month}-01`, 'month')}
      </AppText>
      <IconAction
        icon="chevron-right"
        label={t('common.nextMonth')}
        onPress={() => onChange(addMonthsToMonth(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
});
