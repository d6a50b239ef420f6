const FIRST_BATCH_SIZE = 25;
const SEND_INTERVAL_MS = 20;

/**
 * Events for a whole enterprise. Each open app answers one by reloading several lists, so after a first batch they
 * go out to one member at a time.
 */
export function createBroadcastService({ afterCommit, hooks, realtime, services }) {
  const pendingIdsByEvent = new Map();

  hooks.on('server.stopping', () => pendingIdsByEvent.forEach((pendingIds) => pendingIds.clear()));

  function sendBatch(eventKey, batchSize) {
    const { enterpriseId, type, data } = JSON.parse(eventKey);
    const pendingIds = pendingIdsByEvent.get(eventKey);
    for (const userId of [...pendingIds].slice(0, batchSize)) {
      pendingIds.delete(userId);
      if (services.members.findMember(enterpriseId, userId)) realtime.sendEvent([userId], type, data);
    }
    if (pendingIds.size > 0) setTimeout(sendBatch, SEND_INTERVAL_MS, eventKey, 1);
    else pendingIdsByEvent.delete(eventKey);
  }

  /** Call inside `write`. A member who still awaits an equal event gets only one. */
  function broadcastEvent(enterpriseId, type, data) {
    afterCommit(() => {
      const eventKey = JSON.stringify({ enterpriseId, type, data });
      const pendingIds = pendingIdsByEvent.get(eventKey);
      const connectedIds = services.members.listMemberIds(enterpriseId).filter(realtime.isConnected);
      pendingIdsByEvent.set(eventKey, new Set([...(pendingIds ?? []), ...connectedIds]));
      if (!pendingIds) sendBatch(eventKey, FIRST_BATCH_SIZE);
    });
  }

  return { broadcastEvent };
}
