import { groupBy } from '@daybench/rules/groupBy';
import { sumItemCents } from '@daybench/rules/requests/expenses';
import { getZonedDate } from '@daybench/rules/time';

const joinApproverNames = (expense) => expense.steps.map((step) => step.approverName).join(', ');
const getDate = (expense, field) => expense[field] && getZonedDate(expense[field], expense.timeZone);

/** One total for each person and currency, by name. */
function listPersonTotals(expenses, locale) {
  const groups = groupBy(expenses, ({ requesterId, currency }) => `${requesterId}/${currency}`);
  return [...groups.values()]
    .map((group) => ({
      requesterName: group[0].requesterName,
      currency: group[0].currency,
      totalCents: sumItemCents(group),
      outstandingCents: sumItemCents(group.filter((expense) => !expense.reimbursedAt)),
    }))
    .sort((first, second) => first.requesterName.localeCompare(second.requesterName, locale));
}

/** Each of `columns` is `[header, type, getValue]`. */
function buildSheet(name, records, columns) {
  return {
    name,
    columns: columns.map(([header, type]) => ({ header, type })),
    rows: records.map((record) => columns.map(([, , getValue]) => getValue(record))),
  };
}

/** Returns the `sheets` of exportWorkbook. */
export function buildExpenseSheets(expenses, { t, locale }) {
  const requesterColumn = [t('requests.requester'), 'text', (record) => record.requesterName];
  const currencyColumn = [t('expenses.currency'), 'text', (record) => record.currency];
  const approvalColumns = [
    [t('expenses.approvedBy'), 'text', joinApproverNames],
    [t('expenses.approvedOn'), 'date', (expense) => getDate(expense, 'decidedAt')],
    [t('expenses.reimbursedOn'), 'date', (expense) => getDate(expense, 'reimbursedAt')],
    [t('requests.reference'), 'text', (expense) => expense.id],
  ];
  const items = expenses.flatMap((expense) => expense.items.map((item) => ({ ...expense, ...item })));
  return [
    buildSheet(t('expenses.title'), expenses, [
      requesterColumn,
      [t('requests.start'), 'date', (expense) => getDate(expense, 'start')],
      [t('requests.end'), 'date', (expense) => getDate(expense, 'end')],
      [t('requests.reason'), 'text', (expense) => expense.reason],
      [t('expenses.total'), 'money', (expense) => expense.amountCents],
      currencyColumn,
      [t('files.attachments'), 'number', (expense) => expense.files.length],
      ...approvalColumns,
    ]),
    buildSheet(t('expenses.items'), items, [
      requesterColumn,
      [t('expenses.category'), 'text', (item) => t(`expenses.categories.${item.category}`)],
      [t('expenses.description'), 'text', (item) => item.description],
      [t('expenses.amount'), 'money', (item) => item.amountCents],
      currencyColumn,
      ...approvalColumns,
    ]),
    buildSheet(t('expenses.byPerson'), listPersonTotals(expenses, locale), [
      requesterColumn,
      [t('expenses.total'), 'money', (total) => total.totalCents],
      [t('expenses.outstanding'), 'money', (total) => total.outstandingCents],
      currencyColumn,
    ]),
  ];
}

/** Returns the `sections` of printDocument. `totals` are the report's, one for each currency. */
export function buildExpenseSections(expenses, totals, { t, locale, formatMoney, formatDate }) {
  const totalSections = totals.map(({ currency, totalCents, outstandingCents, categories }) => ({
    heading: `${t('expenses.total')} · ${formatMoney(totalCents, currency)}`,
    fields: [
      ...categories.map((entry) => [
        t(`expenses.categories.${entry.category}`),
        formatMoney(entry.totalCents, currency),
      ]),
      [t('expenses.outstanding'), formatMoney(outstandingCents, currency)],
    ],
  }));
  const personTable = {
    headers: [t('requests.requester'), t('expenses.total'), t('expenses.outstanding')],
    rows: listPersonTotals(expenses, locale).map(
      ({ requesterName, currency, totalCents, outstandingCents }) => [
        requesterName,
        formatMoney(totalCents, currency),
        formatMoney(outstandingCents, currency),
      ],
    ),
    numericColumns: [1, 2],
  };
  const describeDate = (expense, field) =>
    expense[field] && formatDate(getDate(expense, field), 'dateWithYear');
  const expenseTable = {
    headers: [
      t('requests.requester'),
      t('requests.reason'),
      t('expenses.approvedBy'),
      t('expenses.approvedOn'),
      t('expenses.reimbursedOn'),
      t('expenses.total'),
    ],
    rows: expenses.map((expense) => [
      expense.requesterName,
      expense.reason,
      joinApproverNames(expense),
      describeDate(expense, 'decidedAt'),
      describeDate(expense, 'reimbursedAt'),
      formatMoney(expense.amountCents, expense.currency),
    ]),
    numericColumns: [5],
  };
  return [
    ...totalSections,
    { heading: t('expenses.byPerson'), table: personTable },
    { heading: t('expenses.title'), table: expenseTable },
  ];
}
