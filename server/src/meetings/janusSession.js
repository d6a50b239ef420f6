import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

const REQUEST_TIMEOUT_MS = 15_000;
// Janus destroys a session after 60 s without a request.
const KEEPALIVE_INTERVAL_MS = 25_000;

function findReplyError({ error, plugindata }) {
  const code = error?.code ?? plugindata?.data.error_code;
  if (!code) return null;
  return Object.assign(new Error(`Janus error ${code}: ${error?.reason ?? plugindata.data.error}`), { code });
}

/** Opens a session over Janus's WebSocket API. `onClose()` is called when its socket closes, for any reason. */
export async function openJanusSession(janusUrl, onClose) {
  const socket = new WebSocket(janusUrl, 'janus-protocol', { handshakeTimeout: REQUEST_TIMEOUT_MS });
  const pendingRequests = new Map();
  const listenersByHandleId = new Map();
  let sessionId;
  let keepaliveTimer;

  /** Janus acknowledges a plugin message before it answers it, so only other requests settle on an 'ack'. */
  function sendRequest(request) {
    const transaction = randomUUID();
    let timer;
    return new Promise((resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`Janus request timed out: ${request.janus}`)),
        REQUEST_TIMEOUT_MS,
      );
      pendingRequests.set(transaction, { resolve, reject, settlesOnAck: request.janus !== 'message' });
      socket.send(
        JSON.stringify({ ...request, transaction, session_id: sessionId }),
        (error) => error && reject(error),
      );
    }).finally(() => {
      clearTimeout(timer);
      pendingRequests.delete(transaction);
    });
  }

  function dispatchMessage(message) {
    const request = pendingRequests.get(message.transaction);
    const error = findReplyError(message);
    if (error) return request?.reject(error);
    if (message.janus !== 'ack' || request?.settlesOnAck) request?.resolve(message);
    listenersByHandleId.get(message.sender)?.(message);
  }

  /** Attaches a VideoRoom handle. `listener(message)` receives all of its replies and events. */
  async function attachHandle(listener) {
    const handleId = (await sendRequest({ janus: 'attach', plugin: 'janus.plugin.videoroom' })).data.id;
    listenersByHandleId.set(handleId, listener);
    return {
      sendMessage: async (body, jsep) =>
        (await sendRequest({ janus: 'message', handle_id: handleId, body, jsep })).plugindata.data,
      sendCandidate: (candidate) => sendRequest({ janus: 'trickle', handle_id: handleId, candidate }),
      detach() {
        listenersByHandleId.delete(handleId);
        return sendRequest({ janus: 'detach', handle_id: handleId });
      },
    };
  }

  // Janus destroys a session, with its handles, when its socket closes.
  const close = () => socket.terminate();

  socket.on('message', (buffer) => {
    try {
      dispatchMessage(JSON.parse(buffer));
    } catch {
      close();
    }
  });
  // A close event follows every error event.
  socket.on('error', () => {});
  socket.on('close', () => {
    clearInterval(keepaliveTimer);
    for (const { reject } of pendingRequests.values()) reject(new Error('Janus connection closed'));
    onClose();
  });

  try {
    await once(socket, 'open');
    sessionId = (await sendRequest({ janus: 'create' })).data.id;
    keepaliveTimer = setInterval(
      () => sendRequest({ janus: 'keepalive' }).catch(close),
      KEEPALIVE_INTERVAL_MS,
    );
  } catch (error) {
    close();
    throw error;
  }
  return { attachHandle, close };
}
