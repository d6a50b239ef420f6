import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'default';

async function register() {
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Daybench',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function schedule(reminder) {
  const dateTrigger = {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: Date.now() + reminder.delayMs,
  };
  await Notifications.scheduleNotificationAsync({
    identifier: reminder.id,
    content: { title: reminder.title, body: reminder.body, sound: true, data: reminder },
    trigger: { channelId: CHANNEL_ID, ...(reminder.delayMs > 0 && dateTrigger) },
  });
}

async function cancelAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function onNotification(callback) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    callback({ action: 'opened', reminder: response.notification.request.content.data });
  }
  // The tap that launched the app happened before any listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Implements the app's PushService interface with the phone's local notifications. */
export function createDevicePush() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    firesWhenClosed: true,
    register,
    isRegistered: async () => (await Notifications.getPermissionsAsync()).granted,
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll,
    onNotification,
  };
}
