import { getVideoEncodings } from '@daybench/rules/meetings/mediaLimits';
import { ConflictError } from '../platform/errors.js';

const DEVICES_OFF = { microphone: false, camera: false, screen: false };

/** With DTX, a silent microphone sends almost no packets. Clients do not offer it, and Janus only answers an offer. */
function enableOpusDtx(signal) {
  const { description } = signal;
  if (!description || description.sdp.includes('usedtx')) return signal;
  const sdp = description.sdp.replaceAll('useinbandfec=1', 'useinbandfec=1;usedtx=1');
  return { ...signal, description: { ...description, sdp } };
}

/**
 * The connected participants of one meeting, and their devices. `topology` decides which peer connections
 * each opens. It has `addClient(client)`, `removeClient(userId)`, `relaySignal(userId, signal)` and `close()`.
 */
export function createCallRoom({ meetingId, roomName, maxCameraCount, topology, listSeats, getIceServers }) {
  const participants = new Map();

  function broadcastEvent(type, data) {
    for (const { connection } of participants.values()) connection.sendFrame(type, data);
  }

  function broadcastParticipants() {
    const seats = listSeats().map((seat) => ({
      ...seat,
      isConnected: participants.has(seat.userId),
      devices: participants.get(seat.userId)?.devices ?? DEVICES_OFF,
    }));
    broadcastEvent('call.updated', { meetingId, participants: seats });
  }

  function broadcastEncodings() {
    broadcastEvent('media.encodings', { roomName, encodings: getVideoEncodings(participants.size) });
  }

  /** The commands that a topology can send to one participant's MeetingClient. */
  function createMediaClient(connection) {
    const { userId } = connection;
    const sendCommand = (type, data) => connection.sendFrame(type, { roomName, ...data });
    return {
      userId,
      openPeer: (peer) => sendCommand('media.open', { ...peer, iceServers: getIceServers(userId) }),
      sendSignal: (signal) => sendCommand('media.signal', signal),
      closePeer: (peerId) => sendCommand('media.close', { peerId }),
      failPeer: (peerId) => sendCommand('media.failed', { peerId }),
    };
  }

  function disconnectParticipant(userId, reason) {
    if (reason) participants.get(userId)?.connection.sendFrame('call.closed', { meetingId, reason });
    participants.delete(userId);
    topology.removeClient(userId);
  }

  function addParticipant(connection) {
    disconnectParticipant(connection.userId, 'replaced');
    participants.set(connection.userId, { connection, devices: DEVICES_OFF });
    broadcastParticipants();
  }

  function removeParticipant(userId, reason) {
    disconnectParticipant(userId, reason);
    broadcastParticipants();
    broadcastEncodings();
  }

  function assertDeviceAvailable(device) {
    const activeCount = [...participants.values()].filter(({ devices }) => devices[device]).length;
    if (device === 'camera' && activeCount >= maxCameraCount)
      throw new ConflictError('cameraLimitReached', { limit: maxCameraCount });
    if (device === 'screen' && activeCount > 0) throw new ConflictError('screenAlreadyShared');
  }

  function setDeviceState(userId, { device, isOn }) {
    const participant = participants.get(userId);
    if (participant.devices[device] === isOn) return;
    if (isOn) assertDeviceAvailable(device);
    participant.devices = { ...participant.devices, [device]: isOn };
    broadcastParticipants();
  }

  /** Replaces all peer connections of `userId`. */
  function startMedia(userId, requestedRoomName) {
    if (requestedRoomName !== roomName) throw new ConflictError('notInCall');
    broadcastEncodings();
    topology.removeClient(userId);
    topology.addClient(createMediaClient(participants.get(userId).connection));
  }

  function close(reason) {
    for (const userId of [...participants.keys()]) disconnectParticipant(userId, reason);
    return topology.close();
  }

  return {
    getConnection: (userId) => participants.get(userId)?.connection,
    isEmpty: () => participants.size === 0,
    relaySignal: (userId, signal) => topology.relaySignal(userId, enableOpusDtx(signal)),
    addParticipant,
    removeParticipant,
    setDeviceState,
    startMedia,
    close,
  };
}
