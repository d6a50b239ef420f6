import { addDaysToDate } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { SIZES } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';

export function DateSwitcher({ date, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <View style={styles.switcher}>
      <IconAction
        icon="chevron-left"
        label={t('attendance.previousDay')}
        onPress={() => onChange(addDaysToDate(date, -1))}
      />
      <AppText variant="titleMedium" aria-live="polite" style={styles.date}>
        {formatDate(date, 'longDate')}
      </AppText>
      <IconAction
        icon="chevron-right"
        label={t('attendance.nextDay')}
        onPress={() => onChange(addDaysToDate(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { maxWidth: SIZES.listPane, flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1, textAlign: 'center' },
});
