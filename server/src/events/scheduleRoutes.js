import {
  availabilitySchema,
  reminderConfirmationSchema,
  scheduleQuerySchema,
} from '@daybench/rules/events/scheduleSchemas';

export function registerScheduleRoutes(api, { schedule, availability, eventReminders }) {
  api.get('/enterprises/:enterpriseId/schedule', { query: scheduleQuerySchema }, ({ user, params, query }) =>
    schedule.listEntries(user, params.enterpriseId, query),
  );
  // A read that is a POST, because `userIds` can be too long for a URL. `isAsync` keeps it outside `write`.
  api.post(
    '/enterprises/:enterpriseId/availability',
    { body: availabilitySchema, isAsync: true },
    ({ user, params, body }) => availability.listAvailability(user, params.enterpriseId, body),
  );
  api.get('/me/reminders', {}, ({ user }) => eventReminders.listReminders(user));
  api.put('/me/reminders/confirmation', { body: reminderConfirmationSchema }, ({ session, body }) =>
    eventReminders.confirmReminders(session, body.reminderIds),
  );
}
