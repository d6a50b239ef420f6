import { parseAmountInput } from '@daybench/rules/money';
import { sumItemCents } from '@daybench/rules/requests/expenses';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { TotalLine } from '../requests/TotalLine';

/** A component of its own, so that a keystroke does not render every item again. */
export function ExpenseFormTotal({ form, currency }) {
  const { t } = useTranslation();
  const { locale, formatMoney } = useFormatter();
  const items = useWatch({ control: form.control, name: 'items' });
  const totalCents = sumItemCents(
    items.map((item) => ({ amountCents: parseAmountInput(item.amountCents, locale).cents })),
  );
  return <TotalLine label={t('expenses.total')} value={formatMoney(totalCents, currency)} />;
}
