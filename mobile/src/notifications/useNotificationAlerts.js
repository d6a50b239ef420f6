import { useEffect } from 'react';
import { useRealtimeEvent } from '../data/useRealtimeEvent';
import { useDeviceStore } from '../device/deviceStore';
import { showInfoToast } from '../feedback/toasts';
import { openRecord } from '../navigation/navigationActions';
import { useServices } from '../services/servicesContext';
import { onSessionEnd } from '../session/sessionLifecycle';

function handleReminderAction({ action, reminder }) {
  if (action === 'opened') openRecord(reminder);
  else showInfoToast([reminder.title, reminder.body].filter(Boolean).join(' · '), () => openRecord(reminder));
}

/** Announces new notifications: by a toast in the foreground, and through PushService otherwise or when urgent. */
export function useNotificationAlerts() {
  const { push } = useServices();

  useEffect(() => push.onNotification(handleReminderAction), [push]);
  useEffect(() => onSessionEnd(() => push.cancelAll()), [push]);

  useRealtimeEvent('notification.new', async ({ id, text, path, enterpriseId, isUrgent }) => {
    const needsPush = isUrgent || !useDeviceStore.getState().isForeground;
    if (needsPush && (await push.isRegistered()))
      push.schedule({ id, title: text, delayMs: 0, path, enterpriseId });
    else showInfoToast(text, () => openRecord({ path, enterpriseId }));
  });
}
