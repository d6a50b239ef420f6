import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';

const DEPLOY_DIRECTORY = path.join(import.meta.dirname, '../../deploy');
const START_TIMEOUT_MS = 30_000;

const ISOLATED_ADDRESS = '192.0.2.1';
export const JANUS_ENVIRONMENT = { JANUS_URL: 'ws://127.0.0.1:8188' };
export const TURN_ENVIRONMENT = {
  TURN_URL: `turn:${ISOLATED_ADDRESS}:3478`,
  TURN_SECRET: 'integration-test',
};

async function assertListening(host, port) {
  const socket = connect(port, host);
  await once(socket, 'connect');
  socket.destroy();
}

async function startDaemon(command, commandArguments, { host, port }) {
  if (!networkInterfaces().daybench0)
    throw new Error(`${command} must run under e2e/integrations/runIsolated.sh`);
  const child = spawn(command, commandArguments, {
    stdio: process.env.TEST_LOG_LEVEL ? 'inherit' : 'ignore',
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function stop() {
    child.kill('SIGKILL');
    await exit;
  }

  try {
    await expect(() => assertListening(host, port)).toPass({ timeout: START_TIMEOUT_MS });
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}

/** Runs Janus with the configuration in deploy/. */
export function startJanus() {
  const directory = path.join(DEPLOY_DIRECTORY, 'janus');
  const options = [`--config=${directory}/janus.jcfg`, `--configs-folder=${directory}`];
  return startDaemon('janus', options, { host: '127.0.0.1', port: 8188 });
}

/** Runs coturn with the configuration in deploy/, and the two values that an operator adds to it. */
export function startCoturn() {
  const options = [
    '-c',
    path.join(DEPLOY_DIRECTORY, 'coturn/turnserver.conf'),
    `--static-auth-secret=${TURN_ENVIRONMENT.TURN_SECRET}`,
    `--allowed-peer-ip=${ISOLATED_ADDRESS}`,
    `--listening-ip=${ISOLATED_ADDRESS}`,
    '--log-file=stdout',
    '--pidfile=',
  ];
  return startDaemon('turnserver', options, { host: ISOLATED_ADDRESS, port: 3478 });
}
