import { pino } from 'pino';
import { scheduleNightlyBackups } from './src/backup/automaticBackups.js';
import { createSmsGateway } from './src/mail/smsGateway.js';
import { createSmtpMailer } from './src/mail/smtpMailer.js';
import { loadSettings } from './src/platform/settings.js';
import { startServer } from './src/startServer.js';

async function runServer() {
  const settings = loadSettings();
  const logger = pino({ level: settings.logLevel }, pino.destination({ sync: false }));
  const server = await startServer({
    settings,
    logger,
    clock: { now: Date.now },
    mailer: createSmtpMailer(settings),
    smsSender: settings.smsUrl ? createSmsGateway(settings.smsUrl) : null,
  });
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
