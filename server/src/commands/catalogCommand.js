import { readFile } from 'node:fs/promises';

async function replaceCatalog({ positionals: [name, filePath], openContext }) {
  // TextDecoder drops the byte order mark that Windows editors add.
  const entries = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  const { services, write } = openContext();
  await write(() => services.catalogs.replaceCatalog(name, entries));
  return `Replaced the ${name} catalog with ${entries.length} entries.`;
}

export const command = { name: 'catalog', usage: 'NAME FILE', argumentCount: 2, run: replaceCatalog };
