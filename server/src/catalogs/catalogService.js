import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { parseInput } from '../platform/errors.js';
import { createCatalogStore } from './catalogStore.js';

export const CATALOGS_DIRECTORY = path.join(import.meta.dirname, '../../catalogs');

function readShippedFile(name) {
  return JSON.parse(readFileSync(path.join(CATALOGS_DIRECTORY, `${name}.json`), 'utf8'));
}

/** Reference data that ships with the server, until the operator replaces it. */
export function createCatalogService({ database }) {
  const store = createCatalogStore(database);
  const catalogs = new Map();

  /** A catalog is an array of `entrySchema` with unique ids. It ships as catalogs/NAME.json by default. */
  function defineCatalog(name, entrySchema, loadShippedEntries = readShippedFile) {
    const hasUniqueIds = (entries) => new Set(entries.map(({ id }) => id)).size === entries.length;
    const schema = z.array(entrySchema).refine(hasUniqueIds, { path: ['id'], error: 'validation.duplicate' });
    catalogs.set(name, { schema, loadShippedEntries, version: null, entries: null });
  }

  /** Returns the same array until the catalog is replaced, which another process may do. */
  function getCatalog(name) {
    const catalog = catalogs.get(name);
    const version = store.getVersion(name);
    if (version !== catalog.version) {
      catalog.entries = catalog.schema.parse(
        version === 0 ? catalog.loadShippedEntries(name) : store.getEntries(name),
      );
      catalog.version = version;
    }
    return catalog.entries;
  }

  function replaceCatalog(name, entries) {
    if (!catalogs.has(name))
      throw new Error(`Catalog name must be one of: ${[...catalogs.keys()].join(', ')}`);
    parseInput(catalogs.get(name).schema, entries);
    store.saveEntries(name, entries);
  }

  return { defineCatalog, getCatalog, replaceCatalog };
}
