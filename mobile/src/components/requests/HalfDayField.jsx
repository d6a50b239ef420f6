import { parseHalfDay, toHalfDay } from '@daybench/rules/requests/leaveHalfDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ChoiceChips } from '../ui/ChoiceChips';
import { DateField } from '../ui/DateField';

export function HalfDayField({ label, error, value, onChange }) {
  const { t } = useTranslation();
  const { date, half } = parseHalfDay(value);
  const options = [
    { value: 1, label: t('requests.firstHalf') },
    { value: 2, label: t('requests.secondHalf') },
  ];
  return (
    <View role="group" style={styles.field}>
      <DateField
        label={label}
        error={error}
        value={date}
        onChange={(newDate) => onChange(toHalfDay(newDate, half))}
      />
      <ChoiceChips
        options={options}
        value={half}
        onChange={(newHalf) => onChange(toHalfDay(date, newHalf))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
