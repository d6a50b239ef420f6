import { AREAS } from './areas.js';
import { createApiRouter } from './http/apiRouter.js';
import { createJobService } from './jobs/jobService.js';
import { openDatabase } from './platform/database.js';
import { createHooks } from './platform/hooks.js';
import { createWriteQueue } from './platform/writeQueue.js';
import { createRealtimeService } from './realtime/realtimeService.js';

/**
 * Opens the database and builds every service. An entry point injects all that touches the outside:
 * `clock.now()`, `mailer.send({ to, subject, text })` and `smsSender.send({ to, text })`, which may be null.
 */
export function createContext({ settings, logger, clock, mailer, smsSender }) {
  const database = openDatabase(settings.dataDirectory);
  const { waitUntilIdle, ...writeQueue } = createWriteQueue(database, logger);

  async function close() {
    await waitUntilIdle();
    database.close();
  }

  const context = { settings, logger, clock, mailer, smsSender, database, ...writeQueue, close };
  context.services = {};
  context.hooks = createHooks();
  context.jobs = createJobService(context);
  context.realtime = createRealtimeService(context);
  context.api = createApiRouter(context);
  for (const registerArea of AREAS) registerArea(context);
  return context;
}
