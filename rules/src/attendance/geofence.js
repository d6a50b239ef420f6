const EARTH_RADIUS_M = 6_371_000;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Haversine distance between two `{ lat, lng }` positions. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A field punch is one outside an existing geofence. With a null `geofence`, both flags are false. */
export function checkGeofence(geofence, position) {
  if (!geofence) return { distanceM: null, inFence: false, isField: false };
  const distanceM = getDistanceMeters(geofence, position);
  const inFence = distanceM <= geofence.radiusM;
  return { distanceM: Math.round(distanceM), inFence, isField: !inFence };
}
