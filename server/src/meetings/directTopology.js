import { randomUUID } from 'node:crypto';

/** A full mesh: one peer connection for each pair of clients, which both know by the same `peerId`. */
export function createDirectTopology() {
  const clientsByUserId = new Map();
  const userIdPairsByPeerId = new Map();

  function findRemoteClient(peerId, userId) {
    const userIds = userIdPairsByPeerId.get(peerId);
    if (!userIds?.includes(userId)) return undefined;
    return clientsByUserId.get(userIds.find((otherId) => otherId !== userId));
  }

  function addClient(client) {
    for (const remoteClient of clientsByUserId.values()) {
      const peerId = randomUUID();
      userIdPairsByPeerId.set(peerId, [client.userId, remoteClient.userId]);
      remoteClient.openPeer({ peerId, direction: 'sendrecv', isOfferer: false, remoteUserId: client.userId });
      client.openPeer({ peerId, direction: 'sendrecv', isOfferer: true, remoteUserId: remoteClient.userId });
    }
    clientsByUserId.set(client.userId, client);
  }

  function removeClient(userId) {
    for (const [peerId, userIds] of userIdPairsByPeerId) {
      if (!userIds.includes(userId)) continue;
      for (const pairedId of userIds) clientsByUserId.get(pairedId).closePeer(peerId);
      userIdPairsByPeerId.delete(peerId);
    }
    clientsByUserId.delete(userId);
  }

  /** Drops a signal for a connection that is closed, or that `userId` is not part of. */
  function relaySignal(userId, signal) {
    findRemoteClient(signal.peerId, userId)?.sendSignal(signal);
  }

  return { addClient, removeClient, relaySignal, close: () => {} };
}
