import { MAX_PAGE_SIZE } from '@daybench/rules/commonSchemas';
import { listExpenses } from '../api/requestApi';
import { useSubmit } from '../data/useSubmit';
import { exportWorkbook } from '../exports/exportWorkbook';
import { printDocument } from '../exports/printDocument';
import { useEnterprise } from '../session/sessionStore';
import { buildExpenseSections, buildExpenseSheets } from './expenseExports';
import { useRequestFormat } from './useRequestFormat';

async function loadWholeReport(enterpriseId, month) {
  const loadPage = (cursor) => listExpenses(enterpriseId, { month, cursor, limit: MAX_PAGE_SIZE });
  const pages = [await loadPage()];
  while (pages.at(-1).next) pages.push(await loadPage(pages.at(-1).next));
  return { expenses: pages.flatMap((page) => page.items), totals: pages[0].totals };
}

/** Returns the useSubmit objects `workbook` and `printout`, for the report of useExpenses(month). */
export function useExpenseExport(month) {
  const format = useRequestFormat();
  const { t, formatDate } = format;
  const enterprise = useEnterprise();

  const workbook = useSubmit(async () => {
    const { expenses } = await loadWholeReport(enterprise.id, month);
    await exportWorkbook({
      name: `${t('expenses.title')} ${month ?? t('expenses.outstanding')}`,
      sheets: buildExpenseSheets(expenses, format),
      timeZone: enterprise.timeZone,
    });
  });

  const printout = useSubmit(async () => {
    const { expenses, totals } = await loadWholeReport(enterprise.id, month);
    await printDocument({
      title: `${t('expenses.title')} · ${month ? formatDate(`${month}-01`, 'month') : t('expenses.outstanding')}`,
      subtitle: enterprise.name,
      sections: buildExpenseSections(expenses, totals, format),
    });
  });

  return { workbook, printout };
}
