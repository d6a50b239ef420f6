import { utils, write } from 'xlsx';

const DEPARTMENTS = ['Études', 'Ventes', 'Atelier', 'Comptabilité'];

/** Returns the bytes of an xlsx file. `rowsBySheetName` holds arrays of cell values. */
export function buildWorkbook(rowsBySheetName) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return write(workbook, { type: 'buffer', compression: true });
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
