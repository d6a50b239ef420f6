import { exportBytes } from '../files/fileExport';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/**
 * Shares or downloads the file `name`.xlsx. Each of `sheets` is `{ name, columns: [{ header, type }], rows }`.
 * A column's `type` is 'text', 'number', 'money' (cents), 'date' ('YYYY-MM-DD'), or 'dateTime' or 'time'
 * (an instant, written in `timeZone`). A null value leaves its cell empty.
 */
export async function exportWorkbook({ name, sheets, timeZone }) {
  // Loaded on first use, because xlsx is large.
  const { buildWorkbook } = await import('./buildWorkbook');
  await exportBytes({ name: `${name}.xlsx`, type: XLSX_TYPE, bytes: buildWorkbook({ sheets, timeZone }) });
}
