import { useEffect, useState } from 'react';
import { useSubmit } from '../data/useSubmit';
import { useDeviceStore } from '../device/deviceStore';
import { useServices } from '../services/servicesContext';
import { disableReminder, enableReminder, isReminderEnabled } from './punchReminder';

const DISABLED_STATE = { isEnabled: false, missingPermission: null };

async function readState({ location, push }) {
  if (!(await isReminderEnabled())) return DISABLED_STATE;
  if (!(await push.isRegistered())) return { isEnabled: true, missingPermission: 'notifications' };
  return {
    isEnabled: true,
    missingPermission: (await location.hasBackgroundPermission()) ? null : 'location',
  };
}

async function saveSetting({ location, push }, isEnabled) {
  if (!isEnabled) {
    await disableReminder(location);
    return DISABLED_STATE;
  }
  if (!(await push.register())) return { isEnabled: false, missingPermission: 'notifications' };
  if (!(await location.requestBackgroundPermission()))
    return { isEnabled: false, missingPermission: 'location' };
  await enableReminder(location);
  return { isEnabled: true, missingPermission: null };
}

/** `missingPermission` is 'notifications', 'location' or null. `update` is a useSubmit of the new `isEnabled`. */
export function useReminderSetting() {
  const services = useServices();
  const isForeground = useDeviceStore((state) => state.isForeground);
  const [state, setState] = useState(DISABLED_STATE);
  const update = useSubmit((isEnabled) => saveSetting(services, isEnabled), { onSuccess: setState });

  // Permissions can change in the system's settings. A refusal stays on screen while the reminder is off.
  useEffect(() => {
    if (isForeground)
      readState(services).then((storedState) => storedState.isEnabled && setState(storedState));
  }, [services, isForeground]);

  return { ...state, update };
}
