import { DIRECT_MEDIA_LIMITS, JANUS_MEDIA_LIMITS } from '@daybench/rules/meetings/mediaLimits';
import { ConflictError } from '../platform/errors.js';
import { createCallRoom } from './callRoom.js';
import { createDirectTopology } from './directTopology.js';
import { createJanusTopology } from './janusTopology.js';
import { createIceServers } from './turnCredentials.js';

/** Binds seats to socket connections. This state is in memory: after a restart, clients enter again. */
export function createCallService({
  settings,
  clock,
  hooks,
  logger,
  realtime,
  services,
  write,
  afterCommit,
}) {
  const { janusUrl } = settings;
  const mediaLimits = janusUrl ? JANUS_MEDIA_LIMITS : DIRECT_MEDIA_LIMITS;
  const roomsByMeetingId = new Map();
  const meetingIdsByConnection = new WeakMap();

  hooks.on('connection.closed', dropConnection);
  hooks.on('server.stopping', () => Promise.all([...roomsByMeetingId.keys()].map((id) => closeRoom(id))));
  hooks.on('server.starting', () => {
    if (janusUrl) return;
    logger.warn(
      `JANUS_URL is not set: meeting participants connect directly, which needs one network and suits ${mediaLimits.participantCount} people with at most ${mediaLimits.cameraCount} cameras. See docs/meetings.md.`,
    );
  });

  function createRoom({ id, roomName }) {
    return createCallRoom({
      meetingId: id,
      roomName,
      maxCameraCount: mediaLimits.cameraCount,
      topology: janusUrl ? createJanusTopology({ janusUrl, logger }) : createDirectTopology(),
      listSeats: () => services.meetings.findMeeting(id).participants,
      getIceServers: (userId) => createIceServers(settings, userId, clock.now()),
    });
  }

  function findRoom(connection) {
    const room = roomsByMeetingId.get(meetingIdsByConnection.get(connection));
    return room?.getConnection(connection.userId) === connection ? room : undefined;
  }

  function getRoom(connection) {
    const room = findRoom(connection);
    if (!room) throw new ConflictError('notInCall');
    return room;
  }

  /** With a `reason`, the participants are told that their call is over. */
  function closeRoom(meetingId, reason) {
    const room = roomsByMeetingId.get(meetingId);
    roomsByMeetingId.delete(meetingId);
    return room?.close(reason);
  }

  function removeParticipant(meetingId, userId, reason) {
    const room = roomsByMeetingId.get(meetingId);
    room?.removeParticipant(userId, reason);
    if (room?.isEmpty()) closeRoom(meetingId);
  }

  function dropConnection(connection) {
    if (!findRoom(connection)) return;
    const meetingId = meetingIdsByConnection.get(connection);
    removeParticipant(meetingId, connection.userId);
    write(() => services.meetingSeats.holdDroppedSeat(meetingId, connection.userId)).catch((error) =>
      logger.error(error, `Seat timeout was not scheduled: meetingId=${meetingId}`),
    );
  }

  function attachConnection(meeting, connection) {
    const isOpen = [...realtime.getConnections(connection.userId)].includes(connection);
    if (!isOpen) return;
    // A connection carries one call at a time.
    dropConnection(connection);
    if (!roomsByMeetingId.has(meeting.id)) roomsByMeetingId.set(meeting.id, createRoom(meeting));
    meetingIdsByConnection.set(connection, meeting.id);
    roomsByMeetingId.get(meeting.id).addParticipant(connection);
  }

  /** Takes a seat, and moves it to `connection`. A client that `isResuming` never displaces another device. */
  function enterCall(user, connection, { meetingId, isResuming }) {
    return write(() => {
      const meeting = services.meetingSeats.joinMeeting(user, meetingId);
      const currentConnection = roomsByMeetingId.get(meetingId)?.getConnection(user.id);
      if (isResuming && currentConnection && currentConnection.sessionId !== connection.sessionId)
        throw new ConflictError('callMovedElsewhere');
      afterCommit(() => attachConnection(meeting, connection));
    });
  }

  return {
    mediaLimits,
    isConnected: (meetingId, userId) => Boolean(roomsByMeetingId.get(meetingId)?.getConnection(userId)),
    enterCall,
    leaveCall: (user, meetingId) => write(() => services.meetingSeats.leaveMeeting(user, meetingId)),
    getRoom,
    removeParticipant,
    closeRoom,
  };
}
