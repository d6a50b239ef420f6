import { http } from './httpClient';
import { addCountry } from './signInApi';

export const getProfile = () => http.get('/me');
export const updateProfile = (changes) => http.patch('/me', changes);
export const changePassword = (input) => http.put('/me/password', input);
export const deleteProfile = () => http.delete('/me');
export const requestIdentifierCode = (input) => http.post('/me/identifiers/code', addCountry(input));
export const confirmIdentifier = (input) => http.post('/me/identifiers/verify', addCountry(input));
export const removeIdentifier = (kind) => http.delete(`/me/identifiers/${kind}`);
export const listSessions = (query) => http.get('/me/sessions', query);
export const deleteSession = (sessionId) => http.delete(`/me/sessions/${sessionId}`);
export const deleteOtherSessions = () => http.delete('/me/sessions');
