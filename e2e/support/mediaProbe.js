/**
 * Runs in the page before the app. It records every peer connection and captured track in `window.mediaProbe`,
 * and makes the fake camera and screen small enough for a slow machine.
 */
export function installMediaProbe({ camera, screen, isCameraDenied, iceTransportPolicy }) {
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  const getDisplayMedia = mediaDevices.getDisplayMedia.bind(mediaDevices);
  const connections = [];
  const tracks = [];

  function recordTracks(stream) {
    tracks.push(...stream.getTracks());
    return stream;
  }

  mediaDevices.getUserMedia = async ({ audio, video }) => {
    if (video && isCameraDenied) throw new DOMException('Permission denied', 'NotAllowedError');
    return recordTracks(await getUserMedia({ audio, video: video && { ...video, ...camera } }));
  };
  mediaDevices.getDisplayMedia = async ({ video }) =>
    recordTracks(await getDisplayMedia({ video: { ...video, ...screen } }));

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy });
      connections.push(this);
    }
  };

  async function describeConnection(connection) {
    const stats = await connection.getStats();
    const reports = [...stats.values()];
    const pair = stats.get(reports.find(({ type }) => type === 'transport')?.selectedCandidatePairId);
    return {
      localType: stats.get(pair?.localCandidateId)?.candidateType,
      remotePort: stats.get(pair?.remoteCandidateId)?.port,
      inboundStreams: reports.filter(({ type }) => type === 'inbound-rtp'),
    };
  }

  window.mediaProbe = {
    listLiveTrackKinds: () =>
      tracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind),
    listConnections: () =>
      Promise.all(
        connections.filter(({ signalingState }) => signalingState !== 'closed').map(describeConnection),
      ),
  };
}
