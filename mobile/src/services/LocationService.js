/**
 * The device's position.
 *
 * - `getCurrentPosition()` asks for permission and takes a fresh fix. It resolves with
 *   `{ status: 'located', lat, lng }`, `{ status: 'denied' }` or `{ status: 'unavailable' }`.
 */
export const LOCATION_SERVICE_METHODS = ['getCurrentPosition'];
