import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

const TASK_NAME = 'daybench-geofences';
// The limit of iOS. Android allows 100.
const MAX_REGION_COUNT = 20;

async function requestBackgroundPermission() {
  // Both systems grant background access only on top of foreground access.
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return false;
  return (await Location.requestBackgroundPermissionsAsync()).granted;
}

function toRegion({ id, lat, lng, radiusM }) {
  return { identifier: id, latitude: lat, longitude: lng, radius: radiusM };
}

async function watchGeofences(geofences) {
  if (geofences.length > 0) {
    await Location.startGeofencingAsync(TASK_NAME, geofences.slice(0, MAX_REGION_COUNT).map(toRegion));
  } else if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
    // On Android, `stopGeofencingAsync` throws once the background permission is revoked.
    await TaskManager.unregisterTaskAsync(TASK_NAME);
  }
}

function onGeofenceEnter(handler) {
  TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
    if (!error && data.eventType === Location.GeofencingEventType.Enter)
      await handler(data.region.identifier);
  });
}

/** The geofence methods of the app's LocationService interface. The system does the watching, on the device. */
export const geofenceWatcher = {
  canWatchGeofences: Platform.OS !== 'web',
  hasBackgroundPermission: async () => (await Location.getBackgroundPermissionsAsync()).granted,
  requestBackgroundPermission,
  watchGeofences,
  onGeofenceEnter,
};
