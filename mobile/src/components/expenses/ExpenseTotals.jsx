import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../ui/AppText';
import { DetailItem } from '../ui/DetailItem';
import { Panel } from '../ui/Panel';
import { ProportionBar } from '../ui/ProportionBar';
import { Row } from '../ui/Row';

/** The figures of an expense report in one currency. */
export function ExpenseTotals({ totals }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { currency, requestCount, totalCents, outstandingCents, categories } = totals;
  return (
    <Panel>
      <Row minItemWidth={140}>
        <DetailItem label={t('expenses.approvedCount', { count: requestCount })}>
          <AppText variant="headlineSmall">{formatMoney(totalCents, currency)}</AppText>
        </DetailItem>
        <DetailItem label={t('expenses.outstanding')}>
          <AppText variant="headlineSmall" tone={outstandingCents > 0 ? 'warning' : 'success'}>
            {formatMoney(outstandingCents, currency)}
          </AppText>
        </DetailItem>
      </Row>
      {categories.map((entry) => (
        <View key={entry.category}>
          <Row style={styles.category}>
            <AppText>{t(`expenses.categories.${entry.category}`)}</AppText>
            <AppText tone="neutral">{formatMoney(entry.totalCents, currency)}</AppText>
          </Row>
          <ProportionBar fraction={entry.totalCents / totalCents} />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  category: { justifyContent: 'space-between' },
});
