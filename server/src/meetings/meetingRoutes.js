import {
  callEntrySchema,
  callExitSchema,
  deviceStateSchema,
  mediaSignalSchema,
  mediaStartSchema,
} from '@daybench/rules/meetings/callSchemas';
import {
  meetingCreateSchema,
  meetingQuerySchema,
  meetingUpdateSchema,
} from '@daybench/rules/meetings/meetingSchemas';

export function registerMeetingRoutes(api, { meetings, meetingSeats, meetingRings, calls }) {
  const createOptions = { body: meetingCreateSchema, status: 201 };

  api.get('/enterprises/:enterpriseId/meetings', { query: meetingQuerySchema }, ({ user, params, query }) =>
    meetings.listMeetings(user, params.enterpriseId, query),
  );
  api.post('/enterprises/:enterpriseId/meetings', createOptions, ({ user, params, body }) =>
    meetings.createMeeting(user, params.enterpriseId, body),
  );
  api.post('/meetings', createOptions, ({ user, body }) => meetings.createMeeting(user, null, body));
  api.get('/meetings/:meetingId', {}, ({ user, params }) => meetings.viewMeeting(user, params.meetingId));
  api.patch('/meetings/:meetingId', { body: meetingUpdateSchema }, ({ user, params, body }) =>
    meetings.updateMeeting(user, params.meetingId, body),
  );
  api.post('/meetings/:meetingId/cancel', {}, ({ user, params }) =>
    meetings.cancelMeeting(user, params.meetingId),
  );
  api.post('/meetings/:meetingId/join', {}, ({ user, params }) =>
    meetingSeats.joinMeeting(user, params.meetingId),
  );
  api.post('/meetings/:meetingId/leave', {}, ({ user, params }) =>
    meetingSeats.leaveMeeting(user, params.meetingId),
  );
  api.post('/meetings/:meetingId/decline', {}, ({ user, params }) =>
    meetingRings.declineCall(user, params.meetingId),
  );
  api.get('/me/incoming-calls', {}, ({ user }) => meetingRings.listIncomingCalls(user));
  api.get('/meeting-limits', {}, () => calls.mediaLimits);
}

export function registerCallFrames(realtime, { calls }) {
  realtime.defineFrame('call.enter', callEntrySchema, ({ user, connection, data }) =>
    calls.enterCall(user, connection, data),
  );
  realtime.defineFrame('call.leave', callExitSchema, ({ user, data }) =>
    calls.leaveCall(user, data.meetingId),
  );
  realtime.defineFrame('call.device', deviceStateSchema, ({ user, connection, data }) =>
    calls.getRoom(connection).setDeviceState(user.id, data),
  );
  realtime.defineFrame('media.start', mediaStartSchema, ({ user, connection, data }) =>
    calls.getRoom(connection).startMedia(user.id, data.roomName),
  );
  realtime.defineFrame('media.signal', mediaSignalSchema, ({ user, connection, data }) =>
    calls.getRoom(connection).relaySignal(user.id, data),
  );
}
