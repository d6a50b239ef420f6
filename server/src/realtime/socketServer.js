import { SOCKET_PATH } from '@daybench/rules/socketProtocol';
import { WebSocketServer } from 'ws';
import { serveConnection } from './socketConnection.js';
import { createUnauthenticatedSocketGuard } from './unauthenticatedSockets.js';

const MAX_FRAME_BYTES = 256 * 1024;
const HEARTBEAT_INTERVAL_MS = 30_000;

/** Each socket has its own timer, because pinging 10,000 in one turn would stall every call and frame. */
function startHeartbeat(socket) {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('close', () => clearInterval(timer));
}

export function attachSocketServer(httpServer, context) {
  const server = new WebSocketServer({ noServer: true, path: SOCKET_PATH, maxPayload: MAX_FRAME_BYTES });
  const guardUntilAuthenticated = createUnauthenticatedSocketGuard();

  httpServer.on('upgrade', (request, tcpSocket, head) => {
    server.handleUpgrade(request, tcpSocket, head, (socket) => {
      startHeartbeat(socket);
      serveConnection(socket, tcpSocket, context);
      guardUntilAuthenticated(socket, tcpSocket);
    });
  });

  function disconnectAll() {
    for (const socket of server.clients) socket.terminate();
  }

  function close() {
    disconnectAll();
    return new Promise((resolve) => server.close(resolve));
  }

  return { disconnectAll, close };
}
