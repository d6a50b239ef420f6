/**
 * Synchronous domain events, by which an area reacts to another that does not know it. Listeners run inside
 * the emitter's write operation, so a listener that throws rolls the whole operation back.
 */
export function createHooks() {
  const listenersByName = new Map();
  const getListeners = (name) => listenersByName.get(name) ?? [];

  return {
    on: (name, listener) => listenersByName.set(name, [...getListeners(name), listener]),
    /** Returns the array of the listeners' return values. */
    emit: (name, payload) => getListeners(name).map((listener) => listener(payload)),
  };
}
