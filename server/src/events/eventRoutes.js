import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import {
  eventCreateSchema,
  eventMeetingSchema,
  eventQuerySchema,
  eventUpdateSchema,
  occurrenceParamsSchema,
  occurrenceUpdateSchema,
} from '@daybench/rules/events/eventSchemas';

export function registerEventRoutes(api, { events, eventAttendees, eventMeetings }) {
  api.get('/enterprises/:enterpriseId/events', { query: pageQuerySchema }, ({ user, params, query }) =>
    events.listEvents(user, params.enterpriseId, query),
  );
  api.post(
    '/enterprises/:enterpriseId/events',
    { body: eventCreateSchema, status: 201 },
    ({ user, params, body }) => events.createEvent(user, params.enterpriseId, body),
  );
  api.get('/events/:eventId', { query: eventQuerySchema }, ({ user, params, query }) =>
    events.viewEvent(user, params.eventId, query.occurrence),
  );
  api.patch('/events/:eventId', { body: eventUpdateSchema }, ({ user, params, body }) =>
    events.updateEvent(user, params.eventId, body),
  );
  api.delete('/events/:eventId', {}, ({ user, params }) => events.cancelEvent(user, params.eventId));
  api.patch(
    '/events/:eventId/occurrences/:date',
    { params: occurrenceParamsSchema, body: occurrenceUpdateSchema },
    ({ user, params, body }) => events.updateOccurrence(user, params.eventId, params.date, body),
  );
  api.delete('/events/:eventId/occurrences/:date', { params: occurrenceParamsSchema }, ({ user, params }) =>
    events.cancelOccurrence(user, params.eventId, params.date),
  );
  api.post('/events/:eventId/accept', {}, ({ user, params }) =>
    eventAttendees.respondToEvent(user, params.eventId, 'accepted'),
  );
  api.post('/events/:eventId/decline', {}, ({ user, params }) =>
    eventAttendees.respondToEvent(user, params.eventId, 'declined'),
  );
  api.post('/events/:eventId/chat', {}, ({ user, params }) => eventAttendees.openChat(user, params.eventId));
  api.post('/events/:eventId/meeting', { body: eventMeetingSchema }, ({ user, params, body }) =>
    eventMeetings.attachMeeting(user, params.eventId, body),
  );
  api.delete('/events/:eventId/meeting', {}, ({ user, params }) =>
    eventMeetings.detachMeeting(user, params.eventId),
  );
}
