import { SOCKET_PATH } from '@daybench/rules/socketProtocol';
import { WebSocketServer } from 'ws';
import { serveConnection } from './socketConnection.js';

const MAX_FRAME_BYTES = 256 * 1024;
const HEARTBEAT_INTERVAL_MS = 30_000;

export function attachSocketServer(httpServer, context) {
  const server = new WebSocketServer({ noServer: true, path: SOCKET_PATH, maxPayload: MAX_FRAME_BYTES });
  const socketsAwaitingPong = new WeakSet();

  httpServer.on('upgrade', (request, tcpSocket, head) => {
    server.handleUpgrade(request, tcpSocket, head, (socket) => {
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      serveConnection(socket, tcpSocket, context);
    });
  });

  const heartbeatTimer = setInterval(() => {
    for (const socket of server.clients) {
      if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
  }, HEARTBEAT_INTERVAL_MS);

  function disconnectAll() {
    for (const socket of server.clients) socket.terminate();
  }

  function close() {
    clearInterval(heartbeatTimer);
    disconnectAll();
    return new Promise((resolve) => server.close(resolve));
  }

  return { disconnectAll, close };
}
