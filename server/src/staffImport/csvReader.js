import { MAX_IMPORT_FILE_BYTES } from '@daybench/rules/invitations/invitationSchemas';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { FieldError } from '../platform/errors.js';
import { findHeader, MAX_HEADER_ROW } from './staffColumns.js';

const DETECTION_OPTIONS = {
  // The first accent may come after the 200 kB that are examined by default.
  maxBytes: MAX_IMPORT_FILE_BYTES,
  includeEncodings: ['UTF-8', 'UTF-16', 'UTF-16LE', 'windows-1252', 'GB18030', 'Big5'],
};

export function readCsv(content, chosenEncoding) {
  const encoding = chosenEncoding ?? chardet.detect(content, DETECTION_OPTIONS).encoding?.toLowerCase();
  if (!encoding) throw new FieldError('file', 'unreadableWorkbook');
  const lines = iconv.decode(content, encoding).split(/\r\n|\r|\n/);

  // Papa works out the separator from the header line alone, because a title above it would mislead it.
  const parsedLines = lines.slice(0, MAX_HEADER_ROW).map((line) => Papa.parse(line));
  const header = findHeader(parsedLines.map(({ data }) => data[0] ?? []));
  if (!header) throw new FieldError('file', 'staffHeaderMissing');
  const { delimiter } = parsedLines[header.rowIndex].meta;
  const { data: rows, errors } = Papa.parse(lines.fill('', 0, header.rowIndex).join('\n'), {
    delimiter,
    newline: '\n',
  });
  // An unbalanced quote swallows the rows after it.
  if (errors.length > 0) throw new FieldError('file', 'unbalancedQuote', { row: errors[0].row + 1 });
  return { encoding, sheets: [{ name: null, rows }] };
}
