/** The areas' view of the socket: who is connected, which frames are accepted, and publishing events. */
export function createRealtimeService({ afterCommit }) {
  const connectionsByUserId = new Map();
  const frameHandlers = new Map();

  function addConnection(connection) {
    if (!connectionsByUserId.has(connection.userId)) connectionsByUserId.set(connection.userId, new Set());
    connectionsByUserId.get(connection.userId).add(connection);
  }

  function removeConnection(connection) {
    const connections = connectionsByUserId.get(connection.userId);
    connections.delete(connection);
    if (connections.size === 0) connectionsByUserId.delete(connection.userId);
  }

  function getConnections(userId) {
    return connectionsByUserId.get(userId) ?? [];
  }

  /**
   * Accepts frames of `type`. `handler({ user, data, connection })` runs outside `write`, and its awaited
   * result is the data of the `ack`. Like a call, a frame waits for all due jobs, unless it `ignoresDueJobs`.
   */
  function defineFrame(type, schema, handler, { ignoresDueJobs = false } = {}) {
    frameHandlers.set(type, { schema, handler, ignoresDueJobs });
  }

  /** Sends an event that stands for no stored change to every connection of `userIds`. */
  function sendEvent(userIds, type, data) {
    let frameText;
    for (const userId of new Set(userIds)) {
      for (const connection of getConnections(userId)) {
        frameText ??= JSON.stringify({ type, data });
        connection.sendText(frameText);
      }
    }
  }

  /** Call inside `write`: sends the event once the operation has committed. */
  function publishEvent(userIds, type, data) {
    afterCommit(() => sendEvent(userIds, type, data));
  }

  return {
    frameHandlers,
    addConnection,
    removeConnection,
    getConnections,
    isConnected: (userId) => connectionsByUserId.has(userId),
    defineFrame,
    sendEvent,
    publishEvent,
  };
}
