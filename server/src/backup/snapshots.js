import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { getDataPaths } from '../platform/dataPaths.js';
import { syncToDisk } from '../platform/diskSync.js';
import { checkIntegrity, copyDatabase, isDatabaseInUse, listFileIds } from './snapshotStore.js';

/** The database gets its name last, so an interrupted copy is never taken for a whole one. */
async function copyData(sourceDirectory, targetDirectory, copyStoredFile) {
  const source = getDataPaths(sourceDirectory);
  const target = getDataPaths(targetDirectory);
  const partialPath = `${target.database}.partial`;
  await mkdir(target.files, { recursive: true, mode: 0o700 });
  await copyDatabase(source.database, partialPath);

  const result = { fileCount: 0, missingFileIds: [] };
  for (const fileId of await listFileIds(partialPath)) {
    try {
      await copyStoredFile(path.join(source.files, fileId), path.join(target.files, fileId));
      await syncToDisk(path.join(target.files, fileId));
      result.fileCount += 1;
    } catch (error) {
      // One lost or just purged file must not prevent every later backup.
      if (error.code !== 'ENOENT') throw error;
      result.missingFileIds.push(fileId);
    }
  }
  await Promise.all([partialPath, target.files].map(syncToDisk));
  await rename(partialPath, target.database);
  await syncToDisk(targetDirectory);
  return result;
}

function assertHasDatabase(directory) {
  if (!existsSync(getDataPaths(directory).database))
    throw new Error(`${directory} holds no Daybench database.`);
}

/** Stored files never change, so `useHardLinks` shares them with `dataDirectory` instead of copying. */
export async function createBackup(dataDirectory, backupDirectory, { useHardLinks = false } = {}) {
  assertHasDatabase(dataDirectory);
  if (existsSync(backupDirectory) && (await readdir(backupDirectory)).length > 0)
    throw new Error(`${backupDirectory} is not empty.`);
  return copyData(dataDirectory, backupDirectory, useHardLinks ? link : copyFile);
}

async function moveCurrentData(dataDirectory, targetDirectory) {
  const { database, files } = getDataPaths(dataDirectory);
  await mkdir(targetDirectory, { recursive: true });
  for (const entryPath of [`${database}-wal`, `${database}-shm`, database, files].filter(existsSync)) {
    await rename(entryPath, path.join(targetDirectory, path.basename(entryPath)));
  }
}

/** Existing data stops the restore, unless `replacedDataDirectory` names where to move it. */
export async function restoreBackup(backupDirectory, dataDirectory, { replacedDataDirectory } = {}) {
  assertHasDatabase(backupDirectory);
  const integrity = await checkIntegrity(getDataPaths(backupDirectory).database);
  if (integrity !== 'ok') throw new Error(`The backup is damaged: ${integrity}`);

  const { database } = getDataPaths(dataDirectory);
  // A leftover write-ahead log counts as data: SQLite would apply it to the restored database.
  if (existsSync(database) || existsSync(`${database}-wal`)) {
    if (await isDatabaseInUse(database)) throw new Error(`Stop the server that uses ${dataDirectory} first.`);
    if (!replacedDataDirectory)
      throw new Error(`${dataDirectory} already holds data. Add --replace to move it aside.`);
    await moveCurrentData(dataDirectory, replacedDataDirectory);
  }
  return copyData(backupDirectory, dataDirectory, copyFile);
}

export function describeCopy({ fileCount, missingFileIds }) {
  const missingText =
    missingFileIds.length > 0 ? ` Missing from the source: ${missingFileIds.join(', ')}.` : '';
  return `Copied the database and ${fileCount} files.${missingText}`;
}
