import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { getDataPaths } from '../../src/platform/dataPaths.js';
import { createInvariantChecker } from '../escrowInvariants.js';
import { buildUploadContent } from './mixedLoad.js';

const LABEL_QUERIES = {
  tasks: 'SELECT title FROM tasks',
  punches: 'SELECT note FROM punches',
  messages: 'SELECT body FROM messages',
  uploads: 'SELECT name FROM files',
  payments: "SELECT iif(payment_status = 'released', problem, 'unreleased') FROM tickets",
};

function readDatabase(dataDirectory, read) {
  const database = new Database(getDataPaths(dataDirectory).database, { readonly: true });
  try {
    return database.transaction(read)(database);
  } finally {
    database.close();
  }
}

/** Returns the sorted labels of each kind that the mixed load writes, with any duplicates. */
export function readStoredLabels(dataDirectory) {
  return readDatabase(dataDirectory, (database) =>
    Object.fromEntries(
      Object.entries(LABEL_QUERIES).map(([kind, query]) => [
        kind,
        database.prepare(query).pluck().all().sort(),
      ]),
    ),
  );
}

/** Lists the failures of SQLite's integrity and foreign key checks, and the broken ledger invariants. */
export function listDatabaseViolations(dataDirectory) {
  return readDatabase(dataDirectory, (database) => [
    ...database.pragma('integrity_check').filter((row) => row.integrity_check !== 'ok'),
    ...database.pragma('foreign_key_check'),
    ...createInvariantChecker(database)(),
  ]);
}

/** Lists the uploads of the mixed load whose content is missing or differs. */
export function listCorruptUploads(dataDirectory) {
  const files = readDatabase(dataDirectory, (database) =>
    database.prepare('SELECT id, name FROM files').all(),
  );
  return files.filter(({ id, name }) => {
    const filePath = path.join(getDataPaths(dataDirectory).files, id);
    return !existsSync(filePath) || readFileSync(filePath, 'utf8') !== buildUploadContent(name);
  });
}
