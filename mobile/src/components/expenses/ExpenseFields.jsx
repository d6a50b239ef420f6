import { MAX_ITEM_COUNT } from '@daybench/rules/requests/requestSchemas';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMPTY_EXPENSE_ITEM } from '../../requests/requestFormValues';
import { useEnterprise } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { DateField } from '../ui/DateField';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { ExpenseFormTotal } from './ExpenseFormTotal';
import { ExpenseItemFields } from './ExpenseItemFields';

export function ExpenseFields({ form }) {
  const { t } = useTranslation();
  const { currency } = useEnterprise();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });

  function keepEndAfterStart(start) {
    if (start > form.getValues('end')) form.setValue('end', start);
  }

  return (
    <>
      <Panel>
        {fields.map((field, index) => (
          <ExpenseItemFields
            key={field.id}
            form={form}
            index={index}
            currency={currency}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {fields.length < MAX_ITEM_COUNT && (
          <ActionButton
            variant="secondary"
            icon="plus"
            label={t('expenses.addItem')}
            onPress={() => append(EMPTY_EXPENSE_ITEM)}
          />
        )}
        <ExpenseFormTotal form={form} currency={currency} />
      </Panel>
      <Panel>
        <Row minItemWidth={200}>
          <FormField
            form={form}
            name="start"
            component={DateField}
            label={t('requests.start')}
            onChange={keepEndAfterStart}
          />
          <FormField form={form} name="end" component={DateField} label={t('requests.end')} />
        </Row>
      </Panel>
    </>
  );
}
