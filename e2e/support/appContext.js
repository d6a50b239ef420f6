import { buildStoredSession } from '../../server/test/storedSession.js';
import { OFFICE_POSITION } from '../../server/test/testServer.js';
import { PHONE_VIEWPORT } from './browser.js';

/**
 * A separate browser context, signed in as `user` unless that is null. A null `position` denies location.
 * Other options are Playwright's.
 */
export async function createAppContext(
  browser,
  server,
  user,
  { enterpriseId, position = OFFICE_POSITION, ...options } = {},
) {
  const storedValues = user ? await buildStoredSession(server, user, enterpriseId) : {};
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  return browser.newContext({
    baseURL: server.url,
    viewport: PHONE_VIEWPORT,
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    permissions: position ? ['geolocation'] : [],
    geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    ...options,
  });
}
