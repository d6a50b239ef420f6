import { createBackup, describeCopy } from './snapshots.js';

// Automatic backups run here, in a child process, because copying the database blocks its thread.

const [dataDirectory, backupDirectory] = process.argv.slice(2);
console.log(describeCopy(await createBackup(dataDirectory, backupDirectory, { useHardLinks: true })));
