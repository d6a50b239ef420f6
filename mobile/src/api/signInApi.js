import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { getDeviceRegion } from '../i18n/deviceLocale';
import { http, sendCall } from './httpClient';

export const addCountry = (input) => ({ ...input, country: getDeviceRegion() });

export const getHealth = (serverUrl) => sendCall({ baseURL: serverUrl + API_PREFIX, url: '/health' });
export const requestCode = (input) => http.post('/auth/code', addCountry(input));
export const signInWithCode = (input) => http.post('/auth/verify', addCountry(input));
export const signInWithPassword = (input) => http.post('/auth/password', addCountry(input));
export const resetPassword = (input) => http.post('/auth/password-reset', addCountry(input));
export const revokeSession = () => http.post('/auth/sign-out');
