/** `subscribe(listener)` returns the unsubscribe function. A listener added during an event does not receive it. */
export function createEventEmitter() {
  const listeners = new Set();

  function emitEvent(event) {
    for (const listener of [...listeners]) listener(event);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return { emitEvent, subscribe };
}
