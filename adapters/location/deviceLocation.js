import * as Location from 'expo-location';
import { geofenceWatcher } from './geofenceWatcher';

const POSITION_TIMEOUT_MS = 15_000;

async function readPosition() {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
  });
  // Without `maximumAge`, the web implementation returns a cached position of any age.
  const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 });
  return Promise.race([position, timeout]).finally(() => clearTimeout(timer));
}

async function getCurrentPosition() {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (permission.status !== 'granted') return { status: 'denied' };
    const { coords } = await readPosition();
    return { status: 'located', lat: coords.latitude, lng: coords.longitude };
  } catch {
    return { status: 'unavailable' };
  }
}

/** Implements the app's LocationService interface. */
export const deviceLocation = { getCurrentPosition, ...geofenceWatcher };
