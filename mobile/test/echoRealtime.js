/** An in-memory Realtime that acknowledges each frame and echoes it as an event. `emitEvent` injects one. */
export function createEchoRealtime() {
  const listeners = new Set();
  let isConnected = false;

  function emitEvent(type, data) {
    for (const listener of [...listeners]) listener({ type, data });
  }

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
      emitEvent(type, data);
      return data;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
