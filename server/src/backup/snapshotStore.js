import Database from 'better-sqlite3';

// The SQL of backup and restore, which open database files by path instead of sharing the server's connection.

// SQLite restarts an incremental backup at every write from another connection, so all pages go in one step.
const ALL_PAGES = 0x7fffffff;

async function runWithDatabase(databasePath, operation) {
  const database = new Database(databasePath, { fileMustExist: true, timeout: 1000 });
  try {
    return await operation(database);
  } finally {
    database.close();
  }
}

/** Writes a consistent single-file copy of a database that may be in use. */
export async function copyDatabase(sourcePath, targetPath) {
  await runWithDatabase(sourcePath, (database) => database.backup(targetPath, { progress: () => ALL_PAGES }));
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
