import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

const CATEGORY_ICONS = {
  travel: 'train-car',
  meals: 'silverware-fork-knife',
  lodging: 'bed-outline',
  supplies: 'package-variant-closed',
  equipment: 'laptop',
  telecom: 'cellphone',
  training: 'school-outline',
  other: 'receipt-text-outline',
};

export function ExpenseItemList({ items, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Panel isList title={t('expenses.items')}>
      {items.map(({ category, description, amountCents }, index) => (
        <ListRow
          key={index}
          icon={CATEGORY_ICONS[category]}
          title={t(`expenses.categories.${category}`)}
          subtitle={description}
          trailing={<AppText variant="titleMedium">{formatMoney(amountCents ?? 0, currency)}</AppText>}
        />
      ))}
    </Panel>
  );
}
