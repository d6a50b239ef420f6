import { useEffect, useState } from 'react';
import { useDeviceStore } from '../device/deviceStore';
import { queueReminderSync } from '../events/reminderSync';
import { useServices } from '../services/servicesContext';

/** `isGranted` is null until it is known. Once `hasAsked`, only the system's settings can undo a refusal. */
export function useNotificationPermission() {
  const { push } = useServices();
  const isForeground = useDeviceStore((state) => state.isForeground);
  const [isGranted, setIsGranted] = useState(null);
  const [hasAsked, setHasAsked] = useState(false);

  // Checked again on return from the system's settings.
  useEffect(() => {
    if (isForeground) push.isRegistered().then(setIsGranted);
  }, [push, isForeground]);

  async function requestPermission() {
    setIsGranted(await push.register());
    setHasAsked(true);
    queueReminderSync(push);
  }

  return { isGranted, hasAsked, requestPermission };
}
