import { closeSync, fsyncSync, openSync } from 'node:fs';
import Database from 'better-sqlite3';

// The SQL of backup and restore, which open database files by path instead of sharing the server's connection.

const PAGES_PER_STEP = 1000;

async function runWithDatabase(databasePath, operation) {
  const database = new Database(databasePath, { fileMustExist: true, timeout: 1000 });
  try {
    return await operation(database);
  } finally {
    database.close();
  }
}

/** Flushes each step, because one flush of the whole copy would delay the server's commits to the same disk. */
async function copyPages(database, targetPath) {
  // Without a read transaction that holds one snapshot, SQLite restarts the backup at each write of the server.
  database.exec('BEGIN; SELECT 1 FROM sqlite_schema');
  const targetDescriptor = openSync(targetPath, 'a');

  function flushStep() {
    fsyncSync(targetDescriptor);
    return PAGES_PER_STEP;
  }

  await database.backup(targetPath, { progress: flushStep }).finally(() => closeSync(targetDescriptor));
  // The snapshot held checkpoints back. Catching up here spares the server one long pause.
  database.exec('COMMIT; PRAGMA wal_checkpoint(PASSIVE)');
}

/** Writes a consistent single-file copy of a database that may be in use. */
export async function copyDatabase(sourcePath, targetPath) {
  await runWithDatabase(sourcePath, (database) => copyPages(database, targetPath));
  await runWithDatabase(targetPath, (database) => database.pragma('journal_mode = DELETE'));
}

export function listFileIds(databasePath) {
  return runWithDatabase(databasePath, (database) => database.prepare('SELECT id FROM files').pluck().all());
}

/** Resolves with 'ok', or the first problem found. */
export function checkIntegrity(databasePath) {
  return runWithDatabase(databasePath, (database) => database.pragma('integrity_check', { simple: true }));
}

/** Under WAL, every open connection holds a shared lock, which denies this exclusive one. */
export function isDatabaseInUse(databasePath) {
  const lockExclusively = (database) =>
    database.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; COMMIT');
  return runWithDatabase(databasePath, lockExclusively).then(
    () => false,
    (error) => error.code === 'SQLITE_BUSY',
  );
}
