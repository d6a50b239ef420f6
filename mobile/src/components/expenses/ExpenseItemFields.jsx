import { EXPENSE_CATEGORIES } from '@daybench/rules/requests/requestTypes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../../theme/tokens';
import { AmountField } from '../ui/AmountField';
import { AppText } from '../ui/AppText';
import { FormField } from '../ui/FormField';
import { IconAction } from '../ui/IconAction';
import { Row } from '../ui/Row';
import { SelectField } from '../ui/SelectField';

/** The only item of an expense has no `onRemove`, and no heading. */
export function ExpenseItemFields({ form, index, currency, onRemove }) {
  const { t } = useTranslation();
  const name = t('expenses.itemName', { number: index + 1 });
  const categoryOptions = EXPENSE_CATEGORIES.map((value) => ({
    value,
    label: t(`expenses.categories.${value}`),
  }));
  return (
    <View role="group" aria-label={name} style={styles.item}>
      {index > 0 && <Divider />}
      {onRemove && (
        <Row style={styles.header}>
          <AppText variant="titleMedium">{name}</AppText>
          <IconAction icon="trash-can-outline" label={t('common.removeNamed', { name })} onPress={onRemove} />
        </Row>
      )}
      <Row minItemWidth={150}>
        <FormField
          form={form}
          name={`items.${index}.amountCents`}
          component={AmountField}
          label={t('expenses.amount')}
          currency={currency}
        />
        <FormField
          form={form}
          name={`items.${index}.category`}
          component={SelectField}
          label={t('expenses.category')}
          options={categoryOptions}
        />
      </Row>
      <FormField form={form} name={`items.${index}.description`} label={t('expenses.optionalDescription')} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 12 },
  header: { justifyContent: 'space-between', marginVertical: -SPACING.xs, marginRight: -SPACING.sm },
});
