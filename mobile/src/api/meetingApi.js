import { http } from './httpClient';

export const listMeetings = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/meetings`, query);
/** A null `enterpriseId` makes a meeting between friends. */
export const createMeeting = (enterpriseId, input) =>
  http.post(enterpriseId ? `/enterprises/${enterpriseId}/meetings` : '/meetings', input);
export const getMeeting = (meetingId) => http.get(`/meetings/${meetingId}`);
export const updateMeeting = (meetingId, changes) => http.patch(`/meetings/${meetingId}`, changes);
export const cancelMeeting = (meetingId) => http.post(`/meetings/${meetingId}/cancel`);
export const joinMeeting = (meetingId) => http.post(`/meetings/${meetingId}/join`);
export const leaveMeeting = (meetingId) => http.post(`/meetings/${meetingId}/leave`);
export const declineCall = (meetingId) => http.post(`/meetings/${meetingId}/decline`);
export const listIncomingCalls = () => http.get('/me/incoming-calls');
export const getMediaLimits = () => http.get('/meeting-limits');
