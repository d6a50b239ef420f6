import { open } from 'node:fs/promises';

/** Flushes a file or a directory. A new file survives power loss only once its directory is flushed too. */
export async function syncToDisk(entryPath) {
  // Windows cannot flush a directory, or a file opened for reading.
  if (process.platform === 'win32') return;
  const handle = await open(entryPath);
  await handle.sync().finally(() => handle.close());
}
