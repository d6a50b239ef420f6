import { http } from './httpClient';

/** With `occurrenceDate` the path names one occurrence, and without it the whole event. */
function getEventPath(eventId, occurrenceDate) {
  return occurrenceDate ? `/events/${eventId}/occurrences/${occurrenceDate}` : `/events/${eventId}`;
}

export const createEvent = (enterpriseId, input) => http.post(`/enterprises/${enterpriseId}/events`, input);
export const getEvent = (eventId, occurrence) => http.get(`/events/${eventId}`, { occurrence });
export const updateEvent = (eventId, occurrenceDate, changes) =>
  http.patch(getEventPath(eventId, occurrenceDate), changes);
export const cancelEvent = (eventId, occurrenceDate) => http.delete(getEventPath(eventId, occurrenceDate));
export const acceptEvent = (eventId) => http.post(`/events/${eventId}/accept`);
export const declineEvent = (eventId) => http.post(`/events/${eventId}/decline`);
export const openEventChat = (eventId) => http.post(`/events/${eventId}/chat`);
export const attachMeeting = (eventId, mode) => http.post(`/events/${eventId}/meeting`, { mode });
export const detachMeeting = (eventId) => http.delete(`/events/${eventId}/meeting`);
