import { http } from './httpClient';

export const getProfile = () => http.get('/me');
export const updateProfile = (changes) => http.patch('/me', changes);
export const changePassword = (input) => http.put('/me/password', input);
