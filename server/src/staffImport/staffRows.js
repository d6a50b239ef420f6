import { cleanCell, isRoundedNumber, parseEmailCell, parsePhoneCell } from './staffCells.js';

const MAX_LENGTHS = { name: 80, email: 254, phone: 80, department: 800, title: 80 };
const TOTAL_LABEL_PATTERN = /^((grand |sub|sous-)?total|[合总總小][计計])\s?[:：]?$/i;
const REPLACEMENT_CHARACTER = '\ufffd';

function joinName({ name, givenName, familyName }) {
  // Beside a given name, and with no other family name, a "Name" column is the family name.
  const lastName = familyName || (givenName && !name.includes(givenName) ? name : '');
  if (name && lastName !== name) return name;
  const isChinese = /^\p{Script=Han}+$/u.test(lastName + givenName);
  return isChinese ? lastName + givenName : `${givenName} ${lastName}`.trim();
}

function readTexts(cells, columns) {
  const texts = { name: '', givenName: '', familyName: '', email: '', phone: '', department: '', title: '' };
  for (const { field, index } of columns) texts[field] ||= cleanCell(cells[index]);
  const { email, phone, department, title } = texts;
  return { name: joinName(texts), email, phone, department, title };
}

function isTotalRow({ cells, texts }) {
  return !texts.email && cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell.trim()));
}

function parseRow({ rowNumber, texts }, country) {
  const problems = [];
  for (const [field, limit] of Object.entries(MAX_LENGTHS)) {
    if (texts[field].length <= limit) continue;
    texts[field] = texts[field].slice(0, limit);
    problems.push({ code: 'textTooLong', values: { value: texts[field].slice(0, 20), limit } });
  }
  const email = parseEmailCell(texts.email);
  const phone = parsePhoneCell(texts.phone, country);
  if (Object.values(texts).some((text) => text.includes(REPLACEMENT_CHARACTER)))
    problems.push({ code: 'unreadableText' });
  if (texts.email && !email) problems.push({ code: 'invalidEmail', values: { value: texts.email } });
  if (texts.phone && !phone)
    problems.push({
      code: isRoundedNumber(texts.phone) ? 'roundedPhone' : 'invalidPhone',
      values: { value: texts.phone },
    });
  if (!texts.email && !texts.phone) problems.push({ code: 'identifierMissing' });
  const { name, department, title } = texts;
  return {
    row: rowNumber,
    name: name || null,
    email,
    phone,
    department: department || null,
    title: title || null,
    problems,
  };
}

/** A row is identified by its e-mail address, or by its phone number if it has none. */
function markDuplicates(rows) {
  const firstRowNumbers = new Map();
  const validRows = rows.filter(({ problems }) => problems.length === 0);
  const emailRowsFirst = [
    ...validRows.filter(({ email }) => email),
    ...validRows.filter(({ email }) => !email),
  ];
  for (const { row, email, phone, problems } of emailRowsFirst) {
    const firstRow = firstRowNumbers.get(email ?? phone);
    if (firstRow) problems.push({ code: 'duplicateRow', values: { row: firstRow } });
    else firstRowNumbers.set(email, row).set(phone, row);
  }
}

/** Maps `{ rowNumber, cells }` records to `{ row, name, email, phone, department, title, problems }`. */
export function parseStaffRows(records, columns, country) {
  const rows = records
    .map((record) => ({ ...record, texts: readTexts(record.cells, columns) }))
    .filter((record) => !isTotalRow(record))
    .map((record) => parseRow(record, country));
  markDuplicates(rows);
  return rows;
}
