import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';

export const APP_DIRECTORY = path.join(import.meta.dirname, '..');

export const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Starts the Expo CLI with its calls to Expo's hosted services turned off. */
export function spawnExpo(cliArguments, { cwd = APP_DIRECTORY, env } = {}) {
  return spawn(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Runs an `export` on every core. Metro's default is a single worker on a 2-core machine. */
export async function runExpo(cliArguments, options) {
  const [exitCode] = await once(
    spawnExpo([...cliArguments, '--max-workers', String(availableParallelism())], options),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`);
}
