import { getVideoEncodings } from '@daybench/rules/meetings/mediaLimits';
import { MAX_PARTICIPANT_COUNT } from '@daybench/rules/meetings/meetingRules';
import { createJanusParticipant } from './janusParticipant.js';
import { openJanusSession } from './janusSession.js';

const ROOM_OPTIONS = {
  is_private: true,
  // A participant who reconnects can publish before Janus has detached the previous handle.
  publishers: 2 * MAX_PARTICIPANT_COUNT,
  bitrate: getVideoEncodings(1).camera.maxBitrate,
  audiocodec: 'opus',
  videocodec: 'vp8',
  opus_fec: true,
  opus_dtx: true,
};

async function openVideoRoom(janusUrl, onClose) {
  const session = await openJanusSession(janusUrl, onClose);
  try {
    const handle = await session.attachHandle();
    const { room: roomId } = await handle.sendMessage({ request: 'create', ...ROOM_OPTIONS });
    const destroy = () => handle.sendMessage({ request: 'destroy', room: roomId }).finally(session.close);
    return { roomId, attachHandle: session.attachHandle, destroy };
  } catch (error) {
    session.close();
    throw error;
  }
}

/** All media of one meeting passes through one Janus VideoRoom, which is opened on demand. */
export function createJanusTopology({ janusUrl, logger }) {
  const participantsByUserId = new Map();
  let videoRoomPromise = null;

  function handleSessionClose() {
    videoRoomPromise = null;
    for (const participant of participantsByUserId.values())
      participant.fail(new Error('Janus connection closed'));
  }

  function addClient(client) {
    videoRoomPromise ??= openVideoRoom(janusUrl, handleSessionClose);
    participantsByUserId.set(client.userId, createJanusParticipant({ client, videoRoomPromise, logger }));
  }

  function removeClient(userId) {
    participantsByUserId.get(userId)?.close();
    participantsByUserId.delete(userId);
  }

  function relaySignal(userId, signal) {
    participantsByUserId.get(userId)?.relaySignal(signal);
  }

  async function close() {
    try {
      const videoRoom = await videoRoomPromise;
      await videoRoom?.destroy();
    } catch (error) {
      logger.warn(error, 'Janus room was not destroyed');
    }
  }

  return { addClient, removeClient, relaySignal, close };
}
