/**
 * The device's position.
 *
 * - `getCurrentPosition()` asks for permission and takes a fresh fix. It resolves with
 *   `{ status: 'located', lat, lng }`, `{ status: 'denied' }` or `{ status: 'unavailable' }`.
 * - `canWatchGeofences` is true where the methods below work.
 * - `requestBackgroundPermission()` asks for location with the app closed, and resolves with whether it is granted.
 * - `hasBackgroundPermission()` resolves with the same without asking.
 * - `watchGeofences([{ id, lat, lng, radiusM }])` replaces the watched geofences. An empty array stops watching.
 * - `onGeofenceEnter(handler)` sets the async `handler(id)`. Call it while the bundle loads, because the system
 *   can start the app for this event with no React tree.
 */
export const LOCATION_SERVICE_METHODS = [
  'getCurrentPosition',
  'requestBackgroundPermission',
  'hasBackgroundPermission',
  'watchGeofences',
  'onGeofenceEnter',
];
