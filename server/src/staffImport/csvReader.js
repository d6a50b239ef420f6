import { MAX_IMPORT_FILE_BYTES } from '@daybench/rules/invitations/invitationSchemas';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { FieldError } from '../platform/errors.js';
import { findHeader, MAX_HEADER_ROW } from './staffColumns.js';
import { createUnreadableError } from './workbookArchive.js';

const DETECTION_OPTIONS = {
  // The first accent may come after the 200 kB that are examined by default.
  maxBytes: MAX_IMPORT_FILE_BYTES,
  includeEncodings: ['UTF-8', 'UTF-16', 'UTF-16LE', 'windows-1252', 'GB18030', 'Big5'],
};

/** Leaves a hole for each empty row, because a sheet formatted to its bottom is saved with a million of them. */
function parseFilledRows(text, delimiter, firstRowIndex) {
  const rows = [];
  let rowIndex = firstRowIndex;
  function addRow({ data: cells, errors }) {
    // An unbalanced quote swallows the rows after it.
    if (errors.length > 0) throw new FieldError('file', 'unbalancedQuote', { row: rowIndex + 1 });
    if (cells.some((cell) => cell.trim())) rows[rowIndex] = cells;
    rowIndex += 1;
  }
  // The fast mode would hold all lines at once.
  Papa.parse(text, { delimiter, newline: '\n', fastMode: false, step: addRow });
  return rows;
}

export function readCsv(content, chosenEncoding) {
  const encoding = chosenEncoding ?? chardet.detect(content, DETECTION_OPTIONS).encoding?.toLowerCase();
  if (!encoding) throw createUnreadableError();
  const text = iconv.decode(content, encoding).replace(/\r\n?/g, '\n');
  const firstLines = text.split('\n', MAX_HEADER_ROW);

  // Papa works out the separator from the header line alone, because a title above it would mislead it.
  const parsedLines = firstLines.map((line) => Papa.parse(line));
  const header = findHeader(parsedLines.map(({ data }) => data[0] ?? []));
  if (!header) throw new FieldError('file', 'staffHeaderMissing');
  const { delimiter } = parsedLines[header.rowIndex].meta;
  const titleLength = firstLines.slice(0, header.rowIndex).reduce((sum, line) => sum + line.length + 1, 0);
  const rows = parseFilledRows(text.slice(titleLength), delimiter, header.rowIndex);
  return { encoding, sheets: [{ name: null, rows }] };
}
