/**
 * The live connection to the server.
 *
 * - `connect({ serverUrl, token })` stays connected, reconnecting as needed, until `disconnect()`.
 * - `checkConnection()` reconnects without the backoff delay, or probes an open connection.
 * - `isConnected()` is true between the events 'ready' and 'disconnected'.
 * - `send(type, data)` resolves with the data of the server's ack. It rejects with an Error that has the server's
 *   `status`, `code` and `message`, or no `status` and the `code` 'disconnected' or 'ackTimeout'.
 * - `subscribe(listener)` calls `listener({ type, data })` for each server event, and for 'ready',
 *   'disconnected', 'heartbeat' and 'unauthenticated'. It returns the unsubscribe function.
 */
export const REALTIME_METHODS = [
  'connect',
  'disconnect',
  'checkConnection',
  'isConnected',
  'send',
  'subscribe',
];
