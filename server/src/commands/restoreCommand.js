import path from 'node:path';
import { describeCopy, restoreBackup } from '../backup/snapshots.js';
import { getDataPaths } from '../platform/dataPaths.js';
import { createId } from '../platform/ids.js';

async function restoreData({ positionals: [directory], values, settings: { dataDirectory } }) {
  const replacedDataDirectory =
    values.replace && path.join(getDataPaths(dataDirectory).backups, `replaced-${createId()}`);
  const report = describeCopy(
    await restoreBackup(path.resolve(directory), dataDirectory, { replacedDataDirectory }),
  );
  return replacedDataDirectory ? `${report} Any previous data is in ${replacedDataDirectory}.` : report;
}

export const command = {
  name: 'restore',
  usage: 'DIR [--replace]',
  argumentCount: 1,
  options: { replace: { type: 'boolean' } },
  run: restoreData,
};
