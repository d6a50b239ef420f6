import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');
export const DATABASE_FILE_NAME = 'daybench.sqlite';

function applyMigrations(database) {
  database.exec('CREATE TABLE IF NOT EXISTS schema_migrations (name TEXT PRIMARY KEY) STRICT');
  const appliedNames = database.prepare('SELECT name FROM schema_migrations').pluck().all();
  const knownNames = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((name) => name.endsWith('.sql'))
    .sort();
  const unknownName = appliedNames.find((name) => !knownNames.includes(name));
  if (unknownName) throw new Error(`the database is from a newer version (unknown migration ${unknownName})`);

  for (const name of knownNames.filter((knownName) => !appliedNames.includes(knownName))) {
    database.exec(readFileSync(path.join(MIGRATIONS_DIRECTORY, name), 'utf8'));
    database.prepare('INSERT INTO schema_migrations (name) VALUES (?)').run(name);
  }
}

export function openDatabase(dataDirectory) {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const database = new Database(path.join(dataDirectory, DATABASE_FILE_NAME));
  database.pragma('journal_mode = WAL');
  // NORMAL, the driver's default under WAL, can lose acknowledged commits at power loss.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('temp_store = MEMORY');
  database.pragma('wal_autocheckpoint = 10000');
  database.transaction(applyMigrations).immediate(database);
  return database;
}
