import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { utils, write } from 'xlsx';

export const FIRST_SHEET_PART = 'xl/worksheets/sheet1.xml';

const DEPARTMENTS = ['Études', 'Ventes', 'Atelier', 'Comptabilité'];

/** Returns the bytes of an xlsx file. `rowsBySheetName` holds arrays of cell values. */
export function buildWorkbook(rowsBySheetName) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return write(workbook, { type: 'buffer', compression: true });
}

/** Returns the bytes of `workbook`, with `editXml(xml)` in place of the part `name`. */
export function editWorkbookPart(workbook, name, editXml) {
  const parts = unzipSync(workbook);
  return Buffer.from(zipSync({ ...parts, [name]: strToU8(editXml(strFromU8(parts[name]))) }, { level: 1 }));
}

/** Returns a workbook of one sheet, in which `rowsXml` follows `rows`. */
export function buildWorkbookWithXml(rows, rowsXml) {
  return editWorkbookPart(buildWorkbook({ Staff: rows }), FIRST_SHEET_PART, (xml) =>
    xml.replace('</sheetData>', `${rowsXml}$&`),
  );
}

/** Returns a French header row and `personCount` rows. Person N has the address personN@`domain`. */
export function buildStaffRows(personCount, domain = 'example.fr') {
  const rows = Array.from({ length: personCount }, (_, index) => [
    `Chloé Numéro ${index}`,
    `person${index}@${domain}`,
    `063998${String(index).padStart(4, '0')}`,
    DEPARTMENTS[index % DEPARTMENTS.length],
    'Technicienne',
  ]);
  return [['Nom', 'E-mail', 'Téléphone', 'Service', 'Poste'], ...rows];
}

export function buildCsv(rows) {
  return rows.map((cells) => cells.join(';')).join('\r\n');
}
