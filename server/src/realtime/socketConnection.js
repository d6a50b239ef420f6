import { DEFAULT_LOCALE } from '@daybench/rules/locales';
import { CLOSE_AUTH_TIMEOUT, CLOSE_UNAUTHENTICATED } from '@daybench/rules/socketProtocol';
import * as z from 'zod';
import { ApiError, parseInput, serializeError, toApiError } from '../platform/errors.js';
import { assertJsonWithinLimits } from '../platform/jsonLimits.js';

const AUTH_TIMEOUT_MS = 5000;
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
const MAX_BUFFERED_BYTES_PER_USER = 32 * 1024 * 1024;
const MAX_CONNECTIONS_PER_USER = 200;
const CLOSE_POLICY_VIOLATION = 1008;

const frameSchema = z.object({
  type: z.string(),
  data: z.unknown().optional(),
  id: z.union([z.string().max(100), z.number()]).optional(),
});

function parseFrame(buffer) {
  try {
    return frameSchema.parse(JSON.parse(buffer.toString()));
  } catch {
    throw new ApiError(400, 'unreadable');
  }
}

/** Runs the frame protocol on one WebSocket: `auth` first, then the frames that areas have defined. */
export function serveConnection(socket, tcpSocket, { clock, hooks, jobs, logger, realtime, services }) {
  const connection = {
    userId: null,
    sessionId: null,
    sendText,
    sendFrame,
    close: (code) => socket.close(code),
  };
  const authTimer = setTimeout(() => socket.close(CLOSE_AUTH_TIMEOUT), AUTH_TIMEOUT_MS);
  let authenticateFrame = null;
  let locale = DEFAULT_LOCALE;

  const countConnections = (userId) => [...realtime.getConnections(userId)].length;

  function isReadingTooSlowly() {
    const { bufferedAmount } = socket;
    if (bufferedAmount <= MAX_BUFFERED_BYTES_PER_USER / MAX_CONNECTIONS_PER_USER) return false;
    const shareBytes = MAX_BUFFERED_BYTES_PER_USER / countConnections(connection.userId);
    return bufferedAmount > Math.min(MAX_BUFFERED_BYTES, shareBytes);
  }

  function sendText(frameText) {
    if (isReadingTooSlowly()) return socket.terminate();
    // All frames that one commit produces for this connection leave in one system call.
    if (!tcpSocket.writableCorked) {
      tcpSocket.cork();
      process.nextTick(() => tcpSocket.uncork());
    }
    socket.send(frameText);
  }

  function sendFrame(type, data, id) {
    sendText(JSON.stringify({ type, data, id }));
  }

  function authenticateConnection({ type, data }) {
    if (type !== 'auth' || typeof data?.token !== 'string') throw new ApiError(401, 'unauthenticated');
    const session = services.sessions.authenticateCall(data.token);
    if (countConnections(session.user.id) >= MAX_CONNECTIONS_PER_USER)
      throw new ApiError(429, 'tooManyConnections');
    clearTimeout(authTimer);
    authenticateFrame = services.sessions.createFrameAuthenticator(data.token);
    socket.emit('authenticated');
    connection.userId = session.user.id;
    connection.sessionId = session.id;
    realtime.addConnection(connection);
    sendFrame('ready', { userId: session.user.id, serverTime: clock.now() });
  }

  async function dispatchFrame({ type, data }) {
    const { user } = authenticateFrame();
    locale = user.locale;
    // Browsers cannot send WebSocket control frames, so clients probe the connection with this one.
    if (type === 'ping') return { serverTime: clock.now() };
    const definition = realtime.frameHandlers.get(type);
    if (!definition) throw new ApiError(400, 'unreadable');
    assertJsonWithinLimits(data);
    if (!definition.ignoresDueJobs && jobs.hasDueJobs()) await jobs.runDueJobs();
    return definition.handler({ user, connection, data: parseInput(definition.schema, data ?? {}) });
  }

  async function handleMessage(buffer) {
    if (socket.readyState !== socket.OPEN) return;
    let frame;
    try {
      frame = parseFrame(buffer);
      const result = connection.userId ? await dispatchFrame(frame) : authenticateConnection(frame);
      if (frame.id !== undefined) sendFrame('ack', result ?? {}, frame.id);
    } catch (thrownError) {
      const error = toApiError(thrownError, logger);
      sendFrame('error', { status: error.status, ...serializeError(error, locale) }, frame?.id);
      if (error.status === 401) socket.close(CLOSE_UNAUTHENTICATED);
      else if (!connection.userId) socket.close(CLOSE_POLICY_VIOLATION);
    }
  }

  function handleClose() {
    clearTimeout(authTimer);
    if (!connection.userId) return;
    realtime.removeConnection(connection);
    hooks.emit('connection.closed', connection);
  }

  socket.on('message', handleMessage);
  socket.on('close', handleClose);
  // ws answers each ping itself, which also fills the buffer of a client that does not read.
  socket.on('ping', () => isReadingTooSlowly() && socket.terminate());
  // ws closes the connection itself after a protocol error, such as an oversized frame.
  socket.on('error', (error) => logger.warn({ code: error.code }, 'WebSocket protocol error'));
}
