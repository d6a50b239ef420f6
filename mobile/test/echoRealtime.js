import { createEventEmitter } from '@daybench/adapters/eventEmitter';

/** An in-memory Realtime that acknowledges each frame and echoes it as an event. `emitEvent` injects one. */
export function createEchoRealtime() {
  const { emitEvent, subscribe } = createEventEmitter();
  let isConnected = false;

  return {
    emitEvent,
    connect() {
      isConnected = true;
    },
    disconnect() {
      isConnected = false;
    },
    checkConnection() {},
    isConnected: () => isConnected,
    async send(type, data) {
      emitEvent({ type, data });
      return data;
    },
    subscribe,
  };
}
