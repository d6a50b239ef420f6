import path from 'node:path';
import { createBackup, describeCopy } from '../backup/snapshots.js';

async function backUpData({ positionals: [directory], settings }) {
  return describeCopy(await createBackup(settings.dataDirectory, path.resolve(directory)));
}

export const command = { name: 'backup', usage: 'DIR', argumentCount: 1, run: backUpData };
