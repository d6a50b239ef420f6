const MAX_SOCKET_COUNT = 5000;
const MAX_RECEIVED_BYTES = 4096;

/** Returns `guardSocket(socket, tcpSocket)`, which bounds the memory of sockets until they emit 'authenticated'. */
export function createUnauthenticatedSocketGuard() {
  const sockets = new Set();

  return function guardSocket(socket, tcpSocket) {
    let receivedBytes = 0;

    // ws has handled the chunk by now, and an `auth` frame in it may be followed by others.
    function countBytes(chunk) {
      receivedBytes += chunk.length;
      if (sockets.has(socket) && receivedBytes > MAX_RECEIVED_BYTES) socket.terminate();
    }

    function stopGuarding() {
      sockets.delete(socket);
      tcpSocket.off('data', countBytes);
    }

    sockets.add(socket);
    tcpSocket.on('data', countBytes);
    socket.once('authenticated', stopGuarding).once('close', stopGuarding);

    // The oldest is dropped, so that idle sockets cannot keep out a client that authenticates at once.
    if (sockets.size > MAX_SOCKET_COUNT) {
      const [oldestSocket] = sockets;
      sockets.delete(oldestSocket);
      oldestSocket.terminate();
    }
  };
}
