import { i18n } from '../i18n/i18n';
import { buildDocumentHtml } from './buildDocumentHtml';
import { printHtml } from './printHtml';

/**
 * Opens the print dialog for `{ title, subtitle, sections }`. A section has any of `heading`,
 * `fields: [[label, value]]` and `table: { headers, rows, numericColumns }`, where `numericColumns` lists
 * the indexes of right-aligned columns.
 */
export function printDocument(content) {
  return printHtml(buildDocumentHtml(content, i18n.language));
}
