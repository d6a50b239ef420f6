import { groupBy } from '@daybench/rules/groupBy';
import { parseHalfDay } from '@daybench/rules/requests/leaveHalfDays';

// A sheet definition has `listRecords(person)`, which gives that person's rows, and `columns`.
// A column is `[header key, cell type, getValue(record, t)]`.

const convertToHours = (minutes) => Math.round((minutes / 60) * 100) / 100;
const formatFlag = (isSet, t) => (isSet ? t('attendance.workbook.yes') : null);
const defineFigureColumn = (name) => [name, 'number', ({ figures }) => figures[name]];
const getWorkedMinutes = (day) => (day.inAt && day.outAt ? day.figures.workedMin : null);

const DATE_COLUMN = ['date', 'date', ({ date }) => date];
const LEAVE_TYPE_COLUMN = ['leaveType', 'text', ({ subtype }, t) => t(`leaveTypes.${subtype}`)];
const MONTH_DAYS_COLUMN = ['monthDays', 'number', ({ days }) => days];
const APPROVERS_COLUMN = ['approvers', 'text', ({ approverNames }) => approverNames.join(', ')];
const DAY_COLUMNS = [
  DATE_COLUMN,
  ['status', 'text', ({ status }, t) => t(`attendance.statuses.${status}`)],
  ['firstIn', 'time', ({ inAt }) => inAt],
  ['lastOut', 'time', ({ outAt }) => outAt],
];

const summary = {
  listRecords: (person) => [person],
  columns: [
    ...['workingDays', 'presentDays', 'leaveDays', 'absentDays'].map(defineFigureColumn),
    [
      'uncountedDays',
      'number',
      ({ figures }) => figures.workingDays - figures.presentDays - figures.leaveDays - figures.absentDays,
    ],
    ...['lateCount', 'lateMin', 'earlyCount', 'earlyMin', 'missingCount', 'fieldCount'].map(
      defineFigureColumn,
    ),
    ['workedHours', 'number', ({ figures }) => convertToHours(figures.workedMin)],
    defineFigureColumn('overtimeHours'),
    ['hasLeft', 'text', ({ hasLeft }, t) => formatFlag(hasLeft, t)],
  ],
};

const days = {
  listRecords: (person) => person.days,
  columns: [
    ...DAY_COLUMNS,
    ['expectedStart', 'time', ({ expected }) => expected?.start ?? null],
    ['expectedEnd', 'time', ({ expected }) => expected?.end ?? null],
    ['workedMin', 'number', getWorkedMinutes],
    ...['lateMin', 'earlyMin', 'presentDays', 'absentDays', 'leaveDays'].map(defineFigureColumn),
    [
      'leaveType',
      'text',
      ({ leaveTypes }, t) => leaveTypes.map((type) => t(`leaveTypes.${type}`)).join(', '),
    ],
    defineFigureColumn('overtimeHours'),
    ['isRestDay', 'text', ({ isRestDay }, t) => formatFlag(isRestDay, t)],
    ['isCorrected', 'text', ({ isCorrected }, t) => formatFlag(isCorrected, t)],
    ['notes', 'text', ({ notes }) => notes.join('\n')],
  ],
};

/** One record for each leave type that `person` took in the month or has an allowance for. */
function listLeaveTotals(person) {
  const requestsByType = groupBy(person.leave, ({ subtype }) => subtype);
  const subtypes = new Set([...person.leave, ...person.balances].map(({ subtype }) => subtype));
  return [...subtypes].map((subtype) => ({
    subtype,
    days: (requestsByType.get(subtype) ?? []).reduce((sum, request) => sum + request.days, 0),
    balance: person.balances.find((balance) => balance.subtype === subtype),
  }));
}

const defineBalanceColumn = (name) => [name, 'number', ({ balance }) => balance?.[name] ?? null];

const leaveByType = {
  listRecords: listLeaveTotals,
  columns: [
    LEAVE_TYPE_COLUMN,
    MONTH_DAYS_COLUMN,
    ...['allowedDays', 'usedDays', 'remainingDays'].map(defineBalanceColumn),
  ],
};

const leaveRequests = {
  listRecords: (person) => person.leave,
  columns: [
    LEAVE_TYPE_COLUMN,
    ['start', 'date', ({ firstHalfDay }) => parseHalfDay(firstHalfDay).date],
    ['end', 'date', ({ lastHalfDay }) => parseHalfDay(lastHalfDay).date],
    MONTH_DAYS_COLUMN,
    APPROVERS_COLUMN,
  ],
};

const overtime = {
  listRecords: (person) => person.overtime,
  columns: [
    DATE_COLUMN,
    ['start', 'dateTime', ({ start }) => start],
    ['end', 'dateTime', ({ end }) => end],
    ['overtimeHours', 'number', ({ hours }) => hours],
    ['reason', 'text', ({ reason }) => reason],
    APPROVERS_COLUMN,
  ],
};

/** The days that payroll cannot settle as they stand: a missing punch, or an absence that no leave covers. */
function listAnomalies(person) {
  const pendingDates = person.pendingCorrections.map(({ date }) => date);
  return person.days
    .map((day) => ({ ...day, hasPendingCorrection: pendingDates.includes(day.date) }))
    .filter((day) => day.status === 'missing' || day.status === 'absent' || day.hasPendingCorrection);
}

const anomalies = {
  listRecords: listAnomalies,
  columns: [
    ...DAY_COLUMNS,
    ['hasPendingCorrection', 'text', (day, t) => formatFlag(day.hasPendingCorrection, t)],
  ],
};

const SHEET_DEFINITIONS = { summary, days, leaveByType, leaveRequests, overtime, anomalies };

/** Returns the `sheets` of `exportWorkbook` for `people`, the items of the server's export of a month. */
export function buildAttendanceSheets(people, t) {
  return Object.entries(SHEET_DEFINITIONS).map(([sheetName, { listRecords, columns }]) => ({
    name: t(`attendance.workbook.sheets.${sheetName}`),
    columns: [['name', 'text'], ['department', 'text'], ...columns].map(([headerKey, type]) => ({
      header: t(`attendance.workbook.columns.${headerKey}`),
      type,
    })),
    rows: people.flatMap((person) =>
      listRecords(person).map((record) => [
        person.name,
        person.departmentName,
        ...columns.map(([, , getValue]) => getValue(record, t)),
      ]),
    ),
  }));
}
