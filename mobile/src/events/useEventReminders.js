import { useEffect } from 'react';
import { useDeviceStore } from '../device/deviceStore';
import { useFormatter } from '../i18n/useFormatter';
import { useServices } from '../services/servicesContext';
import { queueReminderSync } from './reminderSync';

const SYNC_EVENT_TYPES = ['ready', 'event.updated', 'enterprise.updated'];

/** Keeps the reminders of all the user's enterprises scheduled on this device. */
export function useEventReminders() {
  const { push, realtime } = useServices();
  const isForeground = useDeviceStore((state) => state.isForeground);
  // A scheduled reminder's text depends on both.
  const { locale, viewerTimeZone } = useFormatter();

  useEffect(() => {
    if (isForeground) queueReminderSync(push);
  }, [push, isForeground, locale, viewerTimeZone]);

  useEffect(() => {
    return realtime.subscribe(({ type }) => {
      if (SYNC_EVENT_TYPES.includes(type)) queueReminderSync(push);
    });
  }, [push, realtime]);
}
