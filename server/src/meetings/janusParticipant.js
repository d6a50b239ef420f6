import { randomUUID } from 'node:crypto';

const ERROR_NO_SUCH_FEED = 428;

function mapMidsToUserIds(streams) {
  const activeStreams = streams.filter((stream) => stream.active && stream.feed_display);
  return Object.fromEntries(activeStreams.map((stream) => [stream.mid, stream.feed_display]));
}

/** One client's two connections to a VideoRoom: a publisher, and a subscriber that carries all other feeds. */
export function createJanusParticipant({ client, videoRoomPromise, logger }) {
  const publisher = { peerId: randomUUID(), handle: null, descriptionRequest: 'publish' };
  const subscriber = { peerId: randomUUID(), handle: null, descriptionRequest: 'start', hasJoined: false };
  let taskQueue = Promise.resolve();
  let isClosed = false;

  /** Runs `task(videoRoom)` after all earlier tasks, because Janus needs a handle's requests in order. */
  function enqueueTask(task) {
    taskQueue = Promise.all([videoRoomPromise, taskQueue])
      .then(([videoRoom]) => (isClosed ? undefined : task(videoRoom)))
      .catch(fail);
  }

  function detachHandles() {
    if (isClosed) return;
    isClosed = true;
    // A detach fails only when the session is gone, and its handles with it.
    taskQueue.then(() => Promise.allSettled([publisher.handle?.detach(), subscriber.handle?.detach()]));
  }

  function close() {
    detachHandles();
    client.closePeer(publisher.peerId);
    client.closePeer(subscriber.peerId);
  }

  function failPeers() {
    detachHandles();
    client.failPeer(publisher.peerId);
    client.closePeer(subscriber.peerId);
  }

  function fail(error) {
    if (isClosed) return;
    logger.warn(error, `Media through JANUS_URL failed: userId=${client.userId}`);
    failPeers();
  }

  function handleMessage(peerId, { janus, jsep, plugindata }) {
    if (isClosed) return;
    // Not logged, because every client that leaves causes a hangup.
    if (janus === 'hangup') return failPeers();
    const { videoroom: eventName, publishers = [], streams = [] } = plugindata?.data ?? {};
    if (eventName === 'attached') client.openPeer({ peerId, direction: 'recvonly', isOfferer: false });
    if (jsep) client.sendSignal({ peerId, description: jsep, userIdsByMid: mapMidsToUserIds(streams) });
    for (const { id } of publishers) enqueueTask(({ roomId }) => subscribeToFeed(roomId, id));
  }

  async function subscribeToFeed(roomId, feedId) {
    const request = subscriber.hasJoined
      ? { request: 'subscribe' }
      : { request: 'join', ptype: 'subscriber', room: roomId, use_msid: true };
    try {
      await subscriber.handle.sendMessage({ ...request, streams: [{ feed: feedId }] });
      subscriber.hasJoined = true;
    } catch (error) {
      // The publisher left while this task was queued.
      if (error.code !== ERROR_NO_SUCH_FEED) throw error;
    }
  }

  async function joinVideoRoom({ roomId, attachHandle }) {
    for (const peer of [publisher, subscriber])
      peer.handle = await attachHandle((message) => handleMessage(peer.peerId, message));
    await publisher.handle.sendMessage({
      request: 'join',
      ptype: 'publisher',
      room: roomId,
      display: client.userId,
    });
  }

  function relaySignal({ peerId, description, candidate }) {
    const peer = [publisher, subscriber].find((ownPeer) => ownPeer.peerId === peerId);
    if (!peer) return;
    if (candidate) enqueueTask(() => peer.handle.sendCandidate(candidate));
    else enqueueTask(() => peer.handle.sendMessage({ request: peer.descriptionRequest }, description));
  }

  client.openPeer({ peerId: publisher.peerId, direction: 'sendonly', isOfferer: true });
  enqueueTask(joinVideoRoom);
  return { relaySignal, close, fail };
}
