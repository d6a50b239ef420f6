import { once } from 'node:events';
import { createContext } from './createContext.js';
import { createExpressServer } from './http/expressServer.js';
import { createHttpApp } from './http/httpApp.js';
import { awaitWithTimeout } from './platform/timeout.js';
import { attachSocketServer } from './realtime/socketServer.js';

const POLL_INTERVAL_MS = 1000;
const SHUTDOWN_TIMEOUT_MS = 3000;
// Longer than a reverse proxy's usual 60 s, so the proxy never reuses a connection that we are closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Starts HTTP, the socket and background work. The optional Express `middleware` runs before all routes. */
export async function startServer({ middleware, ...dependencies }) {
  const context = createContext(dependencies);
  const { settings, logger, jobs, services } = context;
  const httpServer = createExpressServer(createHttpApp(context, middleware), {
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });
  // Node accepts one connection per event-loop turn. If every turn synced to disk, a rush would fill the backlog.
  httpServer.on('connection', context.postponeCommit);
  const socketServer = attachSocketServer(httpServer, context);

  async function runDueWork() {
    await jobs.runDueJobs();
    await services.mail.deliverDueMail();
  }

  await context.write(() => context.hooks.emit('server.starting'));
  httpServer.listen(settings.port, settings.host);
  await once(httpServer, 'listening');
  const pollTimer = setInterval(() => runDueWork().catch((error) => logger.error(error)), POLL_INTERVAL_MS);

  async function stop() {
    clearInterval(pollTimer);
    await Promise.all(context.hooks.emit('server.stopping'));
    const forceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([new Promise((resolve) => httpServer.close(resolve)), socketServer.close()]);
    clearTimeout(forceTimer);
    await awaitWithTimeout(context.api.waitForRunningCalls(), SHUTDOWN_TIMEOUT_MS).catch((error) =>
      logger.warn(error, 'Stopping with calls in flight'),
    );
    await context.close();
  }

  return {
    port: httpServer.address().port,
    context,
    runDueWork,
    disconnectSockets: socketServer.disconnectAll,
    stop,
  };
}
