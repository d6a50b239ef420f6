import { execFile, execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { HOUR_MS, MINUTE_MS } from '@daybench/rules/time';
import { lightFormat } from 'date-fns/lightFormat';
import { getDataPaths } from '../platform/dataPaths.js';

const BACKUP_SCRIPT_PATH = path.join(import.meta.dirname, 'backupProcess.js');
const NIGHTLY_PREFIX = 'nightly-';
const NIGHTLY_HOUR = 3;
const KEPT_NIGHTLY_COUNT = 7;
const CHECK_INTERVAL_MS = 15 * MINUTE_MS;

export function backUpBeforeMigration(dataDirectory, migrationName) {
  const backupDirectory = path.join(
    getDataPaths(dataDirectory).backups,
    `before-${path.parse(migrationName).name}`,
  );
  // Left by an earlier attempt at this migration, which was rolled back.
  rmSync(backupDirectory, { recursive: true, force: true });
  execFileSync(process.execPath, [BACKUP_SCRIPT_PATH, dataDirectory, backupDirectory]);
}

/** Takes the backup of the latest 03:00 in the machine's time zone, unless it exists. Resolves with its report. */
export async function runNightlyBackup(dataDirectory, now) {
  const { backups } = getDataPaths(dataDirectory);
  const backupDirectory = path.join(
    backups,
    NIGHTLY_PREFIX + lightFormat(now - NIGHTLY_HOUR * HOUR_MS, 'yyyy-MM-dd'),
  );
  if (existsSync(getDataPaths(backupDirectory).database)) return null;
  await rm(backupDirectory, { recursive: true, force: true });
  const { stdout } = await promisify(execFile)(process.execPath, [
    BACKUP_SCRIPT_PATH,
    dataDirectory,
    backupDirectory,
  ]).catch(async (error) => {
    // A partial copy would keep a nearly full disk full.
    await rm(backupDirectory, { recursive: true, force: true });
    throw error;
  });

  const names = (await readdir(backups)).filter((name) => name.startsWith(NIGHTLY_PREFIX)).sort();
  for (const name of names.slice(0, -KEPT_NIGHTLY_COUNT))
    await rm(path.join(backups, name), { recursive: true });
  return stdout.trim();
}

export function scheduleNightlyBackups({ settings, clock, logger }) {
  async function checkBackup() {
    try {
      const report = await runNightlyBackup(settings.dataDirectory, clock.now());
      if (report) logger.info(`Nightly backup: ${report}`);
    } catch (error) {
      logger.error(error, 'Nightly backup failed');
    }
    timer.refresh();
  }
  const timer = setTimeout(checkBackup, CHECK_INTERVAL_MS).unref();
}
