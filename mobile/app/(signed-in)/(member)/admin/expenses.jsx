import { getZonedDate } from '@daybench/rules/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseExportButtons } from '../../../../src/components/expenses/ExpenseExportButtons';
import { ExpenseTotals } from '../../../../src/components/expenses/ExpenseTotals';
import { RequestRow } from '../../../../src/components/requests/RequestRow';
import { MonthSwitcher } from '../../../../src/components/ui/MonthSwitcher';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';
import { SegmentedTabs } from '../../../../src/components/ui/SegmentedTabs';
import { useExpenses } from '../../../../src/requests/requestResources';
import { REQUEST_ICONS } from '../../../../src/requests/requestText';
import { getNow } from '../../../../src/session/serverClock';
import { useEnterprise } from '../../../../src/session/sessionStore';

const VIEWS = ['byMonth', 'outstanding'];

export default function ExpensesScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const [view, setView] = useState('byMonth');
  const [selectedMonth, setSelectedMonth] = useState(() =>
    getZonedDate(getNow(), enterprise.timeZone).slice(0, 7),
  );
  const month = view === 'byMonth' ? selectedMonth : null;
  const expenses = useExpenses(month);

  const header = (
    <>
      {month && <MonthSwitcher month={month} onChange={setSelectedMonth} />}
      {expenses.data?.totals.map((totals) => (
        <ExpenseTotals key={totals.currency} totals={totals} />
      ))}
      {expenses.items.length > 0 && <ExpenseExportButtons month={month} />}
    </>
  );
  return (
    <Screen title={t('expenses.title')}>
      <SegmentedTabs
        options={VIEWS.map((value) => ({ value, label: t(`expenses.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <ResourceList
        key={view}
        resource={expenses}
        header={header}
        renderItem={(request) => (
          <RequestRow request={request} onPress={() => router.push(`/requests/${request.id}`)} />
        )}
        empty={{ icon: REQUEST_ICONS.expense, message: t(`expenses.emptyViews.${view}`) }}
      />
    </Screen>
  );
}
