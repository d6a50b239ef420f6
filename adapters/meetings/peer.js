import { MediaStream, releaseStream, RTCPeerConnection } from './webrtcPlatform';

// A connection that gets no answer, or no candidate, never reaches the 'failed' state by itself.
const CONNECT_TIMEOUT_MS = 30_000;
const STATUS_BY_CONNECTION_STATE = { connected: 'connected', disconnected: 'reconnecting', failed: 'failed' };

async function applyEncoding(sender, { maxShortSide, maxFramerate, maxBitrate }) {
  const parameters = sender.getParameters();
  const { width = maxShortSide, height = maxShortSide } = sender.track?.getSettings() ?? {};
  const scaleResolutionDownBy = Math.max(1, Math.min(width, height) / maxShortSide);
  for (const encoding of parameters.encodings)
    Object.assign(encoding, { maxFramerate, maxBitrate, scaleResolutionDownBy });
  await sender.setParameters(parameters);
}

/**
 * One peer connection, as described by a `media.open` command. It negotiates one audio and one video sender
 * up front, so that switching a device needs no renegotiation.
 */
export function createPeer(
  { direction, isOfferer, remoteUserId, iceServers },
  { getOutgoingTracks, getVideoEncoding, sendSignal, onChange },
) {
  const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  // The receiver lip-syncs the tracks of one stream.
  const outgoingStream = new MediaStream();
  const sendersByKind = new Map();
  const connectTimer = setTimeout(fail, CONNECT_TIMEOUT_MS);
  let userIdsByMid = {};
  let status = 'connecting';
  let taskQueue = Promise.resolve();

  function setStatus(newStatus) {
    if (status === 'closed') return;
    clearTimeout(connectTimer);
    status = newStatus;
    onChange();
  }

  function fail() {
    setStatus('failed');
  }

  function enqueueTask(task) {
    taskQueue = taskQueue.then(() => (status === 'closed' ? undefined : task())).catch(fail);
  }

  async function updateSenders() {
    for (const [kind, sender] of sendersByKind) {
      const track = getOutgoingTracks()[kind];
      if (sender.track !== track) await sender.replaceTrack(track);
      if (kind === 'video') await applyEncoding(sender, getVideoEncoding());
    }
  }

  async function sendLocalDescription({ type, sdp }) {
    // Sent first, so that it precedes the candidates that setLocalDescription gathers.
    sendSignal({ description: { type, sdp } });
    await connection.setLocalDescription({ type, sdp });
    await updateSenders();
  }

  async function sendOffer() {
    for (const kind of ['audio', 'video'])
      sendersByKind.set(
        kind,
        connection.addTransceiver(kind, { direction, streams: [outgoingStream] }).sender,
      );
    await sendLocalDescription(await connection.createOffer());
  }

  async function sendAnswer() {
    const sendingTransceivers = direction === 'recvonly' ? [] : connection.getTransceivers();
    for (const transceiver of sendingTransceivers) {
      transceiver.direction = direction;
      // react-native-webrtc has no setStreams.
      transceiver.sender.setStreams?.(outgoingStream);
      sendersByKind.set(transceiver.receiver.track.kind, transceiver.sender);
    }
    await sendLocalDescription(await connection.createAnswer());
  }

  async function applySignal(signal) {
    // ICE goes on with the other candidates when one is unusable.
    if (signal.candidate) return connection.addIceCandidate(signal.candidate).catch(() => {});
    await connection.setRemoteDescription(signal.description);
    userIdsByMid = signal.userIdsByMid ?? {};
    if (signal.description.type === 'offer') await sendAnswer();
    onChange();
  }

  const getUserId = (mid) => remoteUserId ?? userIdsByMid[mid];

  function listRemoteTracks() {
    return connection
      .getTransceivers()
      .map(({ mid, receiver }) => ({ userId: getUserId(mid), track: receiver.track }))
      .filter(({ userId, track }) => userId && track);
  }

  /** Lists the cumulative `energy` of each audio source. The own microphone has a null `userId`. */
  async function listAudioSources() {
    const reports = [...(await connection.getStats()).values()];
    return reports
      .filter(({ kind, type }) => kind === 'audio' && (type === 'inbound-rtp' || type === 'media-source'))
      .map(({ type, mid, totalAudioEnergy }) => ({
        userId: type === 'media-source' ? null : getUserId(mid),
        energy: totalAudioEnergy,
      }));
  }

  function close() {
    status = 'closed';
    clearTimeout(connectTimer);
    connection.close();
    releaseStream(outgoingStream);
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate?.candidate) sendSignal({ candidate: candidate.toJSON() });
  });
  connection.addEventListener('connectionstatechange', () => {
    const newStatus = STATUS_BY_CONNECTION_STATE[connection.connectionState];
    if (newStatus) setStatus(newStatus);
  });
  if (isOfferer) enqueueTask(sendOffer);

  return {
    getStatus: () => status,
    receiveSignal: (signal) => enqueueTask(() => applySignal(signal)),
    refreshSenders: () => enqueueTask(updateSenders),
    listRemoteTracks,
    listAudioSources,
    fail,
    close,
  };
}
