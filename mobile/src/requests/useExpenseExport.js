import { loadAllPages } from '../api/allPages';
import { listExpenses } from '../api/requestApi';
import { useSubmit } from '../data/useSubmit';
import { exportWorkbook } from '../exports/exportWorkbook';
import { printDocument } from '../exports/printDocument';
import { useEnterprise } from '../session/sessionStore';
import { buildExpenseSections, buildExpenseSheets } from './expenseExports';
import { useRequestFormat } from './useRequestFormat';

/** Returns the useSubmit objects `workbook` and `printout`, for the report of useExpenses(month). */
export function useExpenseExport(month) {
  const format = useRequestFormat();
  const { t, formatDate } = format;
  const enterprise = useEnterprise();
  const loadWholeReport = () => loadAllPages((page) => listExpenses(enterprise.id, { month, ...page }));

  const workbook = useSubmit(async () => {
    const { items: expenses } = await loadWholeReport();
    await exportWorkbook({
      name: `${t('expenses.title')} ${month ?? t('expenses.outstanding')}`,
      sheets: buildExpenseSheets(expenses, format),
      timeZone: enterprise.timeZone,
    });
  });

  const printout = useSubmit(async () => {
    const { items: expenses, totals } = await loadWholeReport();
    await printDocument({
      title: `${t('expenses.title')} · ${month ? formatDate(`${month}-01`, 'month') : t('expenses.outstanding')}`,
      subtitle: enterprise.name,
      sections: buildExpenseSections(expenses, totals, format),
    });
  });

  return { workbook, printout };
}
