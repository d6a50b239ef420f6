import { unzipSync } from 'fflate';
import Papa from 'papaparse';

/** Resolves with the text of each file in the archive, by its path. */
export async function downloadExport({ admin, path }, { query = '', locale = 'en' } = {}) {
  const archive = unzipSync(await admin.get(`${path}/export${query}`, { 'Accept-Language': locale }));
  return Object.fromEntries(
    Object.entries(archive).map(([name, bytes]) => [name, Buffer.from(bytes).toString()]),
  );
}

export async function downloadRows(firm, fileName) {
  return Papa.parse((await downloadExport(firm))[fileName], { header: true, skipEmptyLines: true }).data;
}
