import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the server's secret key, and creates it in `dataDirectory` at first start. */
export function loadServerSecret(dataDirectory) {
  const secretPath = path.join(dataDirectory, 'secret.key');
  if (!existsSync(secretPath)) {
    writeFileSync(`${secretPath}.tmp`, randomBytes(32), { mode: 0o600, flush: true });
    renameSync(`${secretPath}.tmp`, secretPath);
  }
  return readFileSync(secretPath);
}
