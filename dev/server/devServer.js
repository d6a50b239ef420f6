import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseSettings } from '@daybench/server/src/platform/settings.js';
import { startServer } from '@daybench/server/src/startServer.js';
import cors from 'cors';
import { Router } from 'express';
import { pino } from 'pino';
import { createSample } from '../sample/createSample.js';
import { createAdjustableClock } from './adjustableClock.js';

const MAX_KEPT_MESSAGES = 50;

function createTerminalSender(channel, sentMessages) {
  return {
    async send({ to, subject = '', text }) {
      sentMessages.unshift({ channel, to, subject, text });
      sentMessages.splice(MAX_KEPT_MESSAGES);
      console.log(`\n[${channel} to ${to}] ${subject}\n${text}\n`);
    },
  };
}

/** Returns `{ clockOffsetMs, positionChoice }`. On the first run, it first fills the database with the sample. */
async function loadDevState(statePath, dependencies) {
  if (existsSync(statePath)) return JSON.parse(readFileSync(statePath, 'utf8'));
  // The state file is written last, so without it any data is from an interrupted first run.
  rmSync(dependencies.settings.dataDirectory, { recursive: true, force: true });
  await createSample({ ...dependencies, now: Date.now() });
  return { clockOffsetMs: 0, positionChoice: 'device' };
}

/** The real server with stand-ins for mail, SMS and the clock. */
export async function startDevServer({ host, port, appUrl, dataDirectory }) {
  const environment = { HOST: host, PORT: port, DATA_DIR: dataDirectory, PUBLIC_URL: appUrl };
  const settings = parseSettings({
    ...environment,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'dev@daybench.example',
  });
  const logger = pino({ level: 'warn' });
  const statePath = path.join(dataDirectory, 'dev-state.json');
  const state = await loadDevState(statePath, { settings, logger });
  const saveState = (changes) => writeFileSync(statePath, JSON.stringify(Object.assign(state, changes)));
  saveState({});

  const clock = createAdjustableClock({ startAt: Date.now() + state.clockOffsetMs });
  const sentMessages = [];
  const server = await startServer({
    settings,
    logger,
    clock,
    mailer: createTerminalSender('Mail', sentMessages),
    smsSender: createTerminalSender('SMS', sentMessages),
    // Expo serves the dev app from another origin.
    middleware: Router()
      .use(cors({ exposedHeaders: 'X-Server-Time', maxAge: 3600 }))
      .get('/dev/position', (request, response) => response.json({ choice: state.positionChoice })),
  });

  async function moveClockTo(instant) {
    clock.setTime(instant);
    saveState({ clockOffsetMs: clock.now() - Date.now() });
    await server.runDueWork();
    // Open apps reconnect, which reloads their data and the time.
    server.disconnectSockets();
  }

  return { ...server, clock, state, sentMessages, saveState, moveClockTo };
}
