import { useEffect } from 'react';
import { useRealtimeEvent } from '../data/useRealtimeEvent';
import { useDeviceStore } from '../device/deviceStore';
import { showInfoToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';
import { openRecord } from '../navigation/navigationActions';
import { hasUnsavedInput } from '../navigation/useDiscardConfirmation';
import { useServices } from '../services/servicesContext';
import { onSessionEnd } from '../session/sessionLifecycle';
import { useSessionStore } from '../session/sessionStore';

/** A form submits to the selected enterprise, so the selection must not change under unsaved input. */
function openNotifiedRecord({ path, enterpriseId }) {
  const isOtherEnterprise = Boolean(enterpriseId) && enterpriseId !== useSessionStore.getState().enterpriseId;
  if (isOtherEnterprise && hasUnsavedInput()) showInfoToast(i18n.t('notifications.finishFormFirst'));
  else openRecord({ path, enterpriseId });
}

function handleReminderAction({ action, reminder }) {
  if (action === 'opened') openNotifiedRecord(reminder);
  else
    showInfoToast([reminder.title, reminder.body].filter(Boolean).join(' · '), () =>
      openNotifiedRecord(reminder),
    );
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
    else showInfoToast(text, () => openNotifiedRecord({ path, enterpriseId }));
  });
}
