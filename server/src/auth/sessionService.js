import { hash, randomBytes } from 'node:crypto';
import { CLOSE_UNAUTHENTICATED } from '@daybench/rules/socketProtocol';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@daybench/rules/time';
import { ApiError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createRateLimiter } from '../platform/rateLimiter.js';
import { createSessionStore } from './sessionStore.js';

const IDLE_TIMEOUT_MS = 30 * DAY_MS;
// Recording every use would turn each read into a write.
const LAST_USED_RESOLUTION_MS = 5 * MINUTE_MS;

const hashToken = (token) => hash('sha256', token, 'base64url');

export function createSessionService({ database, afterCommit, clock, hooks, jobs, logger, realtime, write }) {
  const store = createSessionStore(database);
  const callLimiter = createRateLimiter(clock, { capacity: 5000, refillIntervalMs: 2 });
  // Advances whenever the session row that a socket holds may have become outdated.
  let revision = 0;

  hooks.on('user.updated', () => {
    revision += 1;
  });
  jobs.defineRecurringJob('sessions.purge', HOUR_MS, () => {
    for (const { id, userId } of store.listIdleSessions(clock.now() - IDLE_TIMEOUT_MS))
      endSession(userId, id);
  });

  /** Returns the token, of which only the hash is stored. */
  function createSession(userId, deviceName = '') {
    const token = randomBytes(32).toString('base64url');
    store.insertSession({
      id: createId(),
      userId,
      tokenHash: hashToken(token),
      deviceName,
      now: clock.now(),
    });
    return token;
  }

  /** Admits one HTTP call or socket frame. Returns `{ id, user: { id, name, locale } }`, or throws 401 or 429. */
  function admitSession(session) {
    const now = clock.now();
    if (!session || now - session.lastUsedAt >= IDLE_TIMEOUT_MS) throw new ApiError(401, 'unauthenticated');
    callLimiter.consumeToken(session.userId);
    if (now - session.lastUsedAt >= LAST_USED_RESOLUTION_MS) {
      write(() => store.updateLastUsedAt(session.id, now)).catch((error) => logger.error(error));
    }
    return { id: session.id, user: { id: session.userId, name: session.name, locale: session.locale } };
  }

  function authenticateCall(token) {
    return admitSession(store.findSession(hashToken(token)));
  }

  /** Returns `authenticateFrame()` for one socket, which reads the session again only if it may have changed. */
  function createFrameAuthenticator(token) {
    let session;
    let loadedRevision;
    return function authenticateFrame() {
      const isCurrent =
        loadedRevision === revision && clock.now() - session?.lastUsedAt < LAST_USED_RESOLUTION_MS;
      if (!isCurrent) session = store.findSession(hashToken(token));
      loadedRevision = revision;
      return admitSession(session);
    };
  }

  function listSessions(currentSession, query) {
    const filter = { userId: currentSession.user.id, usedAfter: clock.now() - IDLE_TIMEOUT_MS };
    return pageNewestFirst(
      query,
      (page) => store.listSessions({ ...filter, ...page }),
      (session) => ({
        ...session,
        createdAt: toIso(session.createdAt),
        lastUsedAt: toIso(session.lastUsedAt),
        isCurrent: session.id === currentSession.id,
      }),
    );
  }

  function endSession(userId, sessionId) {
    if (!store.deleteSession(userId, sessionId)) throw new NotFoundError();
    revision += 1;
    afterCommit(() => {
      for (const connection of realtime.getConnections(userId)) {
        if (connection.sessionId === sessionId) connection.close(CLOSE_UNAUTHENTICATED);
      }
    });
  }

  function endSessions(userId, { exceptSessionId } = {}) {
    for (const sessionId of store.listSessionIds(userId)) {
      if (sessionId !== exceptSessionId) endSession(userId, sessionId);
    }
  }

  return { createSession, authenticateCall, createFrameAuthenticator, listSessions, endSession, endSessions };
}
