import { pino } from 'pino';
import { scheduleNightlyBackups } from './src/backup/automaticBackups.js';
import { createSmsGateway } from './src/mail/smsGateway.js';
import { createSmtpMailer } from './src/mail/smtpMailer.js';
import { loadSettings } from './src/platform/settings.js';
import { warmUpProcess } from './src/platform/warmUp.js';
import { startServer } from './src/startServer.js';

const MAX_LOG_BUFFER_BYTES = 16 * 1024 * 1024;

function createLogDestination() {
  const destination = pino.destination({ sync: false, maxLength: MAX_LOG_BUFFER_BYTES });
  // Standard output may be a file on a full disk. Unhandled, its write error would end the process.
  destination.on('error', () => {});
  // Only a write that fits in the buffer retries the buffered lines.
  destination.on('drop', () => destination.write(''));
  return destination;
}

async function runServer() {
  const settings = loadSettings();
  const logger = pino({ level: settings.logLevel }, createLogDestination());
  const server = await startServer({
    settings,
    logger,
    clock: { now: Date.now },
    mailer: createSmtpMailer(settings),
    smsSender: settings.smsUrl ? createSmsGateway(settings.smsUrl) : null,
  });
  await warmUpProcess();
  scheduleNightlyBackups(server.context);
  logger.info(`Daybench is listening on ${settings.host}:${server.port}`);

  async function shutDown(signal) {
    await server.stop();
    logger.info(`Daybench stopped on ${signal}`);
    process.exit(0);
  }
  process.once('SIGINT', shutDown);
  process.once('SIGTERM', shutDown);
}

runServer().catch((error) => {
  console.error(`Daybench cannot start: ${error.message}`);
  process.exit(1);
});
