import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { backUpBeforeMigration } from '../backup/automaticBackups.js';
import { getDataPaths } from './dataPaths.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

function applyMigrations(database, names) {
  for (const name of names) {
    database.exec(readFileSync(path.join(MIGRATIONS_DIRECTORY, name), 'utf8'));
    database.prepare('INSERT INTO schema_migrations (name) VALUES (?)').run(name);
  }
}

function migrateDatabase(database, dataDirectory) {
  database.exec('CREATE TABLE IF NOT EXISTS schema_migrations (name TEXT PRIMARY KEY) STRICT');
  const appliedNames = database.prepare('SELECT name FROM schema_migrations').pluck().all();
  const knownNames = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((name) => name.endsWith('.sql'))
    .sort();
  const unknownName = appliedNames.find((name) => !knownNames.includes(name));
  if (unknownName) throw new Error(`the database is from a newer version (unknown migration ${unknownName})`);

  const pendingNames = knownNames.filter((name) => !appliedNames.includes(name));
  if (pendingNames.length === 0) return;
  if (appliedNames.length > 0) backUpBeforeMigration(dataDirectory, pendingNames[0]);
  database.transaction(applyMigrations).immediate(database, pendingNames);
}

export function openDatabase(dataDirectory) {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const database = new Database(getDataPaths(dataDirectory).database);
  database.pragma('journal_mode = WAL');
  // NORMAL, the driver's default under WAL, can lose acknowledged commits at power loss.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('temp_store = MEMORY');
  // A checkpoint blocks every call. This size keeps it short, and costs less throughput than the default of 1,000.
  database.pragma('wal_autocheckpoint = 2500');
  migrateDatabase(database, dataDirectory);
  return database;
}
