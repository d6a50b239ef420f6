import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_ENTRY_PATH = path.join(import.meta.dirname, '../index.js');

/** Runs the production entry as a child process, and resolves once it is listening on loopback. */
export async function startProductionProcess({ dataDirectory, smtpUrl, environment }) {
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    // Not the repository's root, where a developer's own .env may be.
    cwd: dataDirectory,
    env: {
      PORT: '0',
      DATA_DIR: dataDirectory,
      PUBLIC_URL: 'http://daybench.example',
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'daybench@example.com',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  /** Resolves with the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exit)[0];
  }

  let port;
  for await (const line of createInterface({ input: child.stdout })) {
    port = line.match(/listening on .+:(\d+)/)?.[1];
    if (port) break;
  }
  if (!port) throw new Error('The server exited before it was listening');
  child.stdout.removeAllListeners('data').resume();
  return { url: `http://127.0.0.1:${port}`, pid: child.pid, stop };
}
