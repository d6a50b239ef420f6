import { createEventEmitter } from '../eventEmitter';
import { createAudioOutput } from './audioOutput';
import { createLocalMedia } from './localMedia';
import { createPeer } from './peer';
import { startSpeechDetector } from './speechDetector';
import { useVideoTrackStore, VideoView } from './VideoView';
import { CAPABILITIES } from './webrtcPlatform';

const STATUSES_BY_SEVERITY = ['failed', 'reconnecting', 'connecting'];

/**
 * Implements the app's MeetingClient interface with WebRTC. It opens the peer connections that the server
 * names over `realtime`, and does not know whether they lead to other participants or to a media server.
 */
export function createWebrtcMeetingClient(realtime) {
  const { emitEvent, subscribe } = createEventEmitter();
  const peersById = new Map();
  const audioOutput = createAudioOutput();
  const localMedia = createLocalMedia({
    onChange: applyLocalMedia,
    onDeviceEnded: (device) => emitEvent({ type: 'deviceEnded', device }),
  });
  let activeRoomName = null;
  let videoEncodings = null;
  let stopSpeechDetector = null;

  const listPeers = () => [...peersById.values()];

  function applyLocalMedia() {
    const { tracks, isFrontCamera } = localMedia.getOutgoingMedia();
    useVideoTrackStore.setState({ localTrack: tracks.video, isFrontCamera });
    for (const peer of listPeers()) peer.refreshSenders();
  }

  function applyRemoteMedia() {
    const remoteTracks = listPeers().flatMap((peer) => peer.listRemoteTracks());
    const filterByKind = (kind) => remoteTracks.filter(({ track }) => track.kind === kind);
    audioOutput.setTracks(filterByKind('audio').map(({ track }) => track));
    useVideoTrackStore.setState({
      tracksByUserId: Object.fromEntries(filterByKind('video').map(({ userId, track }) => [userId, track])),
    });
    const statuses = listPeers().map((peer) => peer.getStatus());
    emitEvent({
      type: 'status',
      status: STATUSES_BY_SEVERITY.find((status) => statuses.includes(status)) ?? 'connected',
    });
  }

  function openPeer({ peerId, ...options }) {
    const peer = createPeer(options, {
      getOutgoingTracks: () => localMedia.getOutgoingMedia().tracks,
      getVideoEncoding: () => videoEncodings[localMedia.getOutgoingMedia().videoDevice],
      sendSignal: (signal) => realtime.send('media.signal', { peerId, ...signal }).catch(() => peer.fail()),
      onChange: applyRemoteMedia,
    });
    peersById.set(peerId, peer);
    applyRemoteMedia();
  }

  function closePeer(peerId) {
    peersById.get(peerId)?.close();
    peersById.delete(peerId);
    applyRemoteMedia();
  }

  function setVideoEncodings(encodings) {
    videoEncodings = encodings;
    applyLocalMedia();
  }

  function handleCommand({ type, data }) {
    if (!type.startsWith('media.') || data.roomName !== activeRoomName) return;
    if (type === 'media.encodings') setVideoEncodings(data.encodings);
    if (type === 'media.open') openPeer(data);
    if (type === 'media.signal') peersById.get(data.peerId)?.receiveSignal(data);
    if (type === 'media.failed') peersById.get(data.peerId)?.fail();
    if (type === 'media.close') closePeer(data.peerId);
  }

  async function listAudioSources() {
    return (await Promise.all(listPeers().map((peer) => peer.listAudioSources()))).flat();
  }

  function reportSpeech(userIds) {
    emitEvent({
      type: 'speech',
      remoteUserIds: userIds.filter(Boolean),
      isLocalSpeaking: userIds.includes(null),
    });
  }

  function disconnectPeers() {
    activeRoomName = null;
    stopSpeechDetector?.();
    for (const peer of listPeers()) peer.close();
    peersById.clear();
    applyRemoteMedia();
    reportSpeech([]);
  }

  async function join(roomName) {
    disconnectPeers();
    activeRoomName = roomName;
    stopSpeechDetector = startSpeechDetector(listAudioSources, reportSpeech);
    await realtime.send('media.start', { roomName });
  }

  function leave() {
    disconnectPeers();
    localMedia.closeAllDevices();
    audioOutput.release();
  }

  realtime.subscribe(handleCommand);
  return {
    ...CAPABILITIES,
    join,
    leave,
    setMute: localMedia.setMute,
    setCamera: (isOn) => localMedia.setDevice('camera', isOn),
    setScreenShare: (isOn) => localMedia.setDevice('screen', isOn),
    flipCamera: localMedia.flipCamera,
    setSpeaker: audioOutput.setSpeaker,
    subscribe,
    VideoView,
  };
}
