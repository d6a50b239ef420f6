import { formatWeekday } from '@daybench/rules/formatting';
import { toWallClockIso } from '@daybench/rules/time';
import Papa from 'papaparse';
import { describeDetails } from '../audit/auditDetails.js';
import { getTranslator } from '../platform/translator.js';

// Text that a spreadsheet would evaluate. A negative number is not a formula.
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

/** CSV as the reader's spreadsheet opens it: with semicolons and decimal commas in French. */
export function createCsvFormat({ locale, timeZone }) {
  const translate = getTranslator(locale);
  const [delimiter, decimalSeparator] = locale === 'fr' ? [';', ','] : [',', '.'];
  const formatNumber = (number) => String(number).replace('.', decimalSeparator);

  // A translation costs more than the rest of a row.
  const labelsByKey = new Map();

  function translateCode(code, keyPrefixes) {
    const keys = ['export.values', ...keyPrefixes].map((keyPrefix) => `${keyPrefix}.${code}`);
    const cacheKey = keys.join();
    if (!labelsByKey.has(cacheKey)) labelsByKey.set(cacheKey, translate(keys));
    return labelsByKey.get(cacheKey);
  }

  const formattersByType = {
    text: (text) => text,
    number: formatNumber,
    money: (cents) => formatNumber((cents / 100).toFixed(2)),
    boolean: (flag) => translateCode(flag ? 'yes' : 'no', []),
    instant: (at) => toWallClockIso(at, timeZone).slice(0, 19).replace('T', ' '),
    weekdays: (json) =>
      JSON.parse(json)
        .map((weekday) => formatWeekday(weekday, locale))
        .join(' '),
    code: translateCode,
    ticketEvent(json) {
      const [event, values] = JSON.parse(json);
      return translate(`ticketLog.${event}`, { replace: values });
    },
    auditDetails: (json) => describeDetails(JSON.parse(json), locale).join('\n'),
  };

  function serializeRows(rows) {
    return `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN })}\r\n`;
  }

  /** Excel needs the byte order mark to read UTF-8. */
  function formatHeader(columns) {
    return (
      Papa.BYTE_ORDER_MARK + serializeRows([columns.map(({ name }) => translate(`export.columns.${name}`))])
    );
  }

  function formatRows(columns, rows) {
    const formatCell = (value, index) =>
      value === null ? '' : formattersByType[columns[index].type](value, columns[index].keyPrefixes);
    return serializeRows(rows.map((row) => row.map(formatCell)));
  }

  return { formatHeader, formatRows };
}
