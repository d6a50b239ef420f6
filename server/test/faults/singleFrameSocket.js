import { SOCKET_PATH } from '@daybench/rules/socketProtocol';
import { WebSocket } from 'ws';

/** Sends `frame` on a new socket. Resolves on its `ack`, and rejects on an `error` frame or a lost connection. */
export function sendFrameOnce(serverUrl, token, frame) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH);
  return new Promise((resolve, reject) => {
    socket.on('open', () => socket.send(JSON.stringify({ type: 'auth', data: { token } })));
    socket.on('message', (buffer) => {
      const { type, data } = JSON.parse(buffer);
      if (type === 'ready') socket.send(JSON.stringify({ ...frame, id: 1 }));
      if (type === 'ack') resolve(data);
      if (type === 'error') reject(Object.assign(new Error(data.message), data));
    });
    socket.on('error', reject);
    socket.on('close', () => reject(new Error('The socket closed before the ack')));
  }).finally(() => socket.terminate());
}
