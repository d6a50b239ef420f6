import { HELP_CATEGORIES } from '@daybench/rules/help/helpSchemas';
import { LOCALES } from '@daybench/rules/locales';
import { toDeviceKey } from '../devices/deviceKey.js';
import { getTranslator } from '../platform/translator.js';

// The help chat and Diagnose fill these in as a ticket's device. They stand for no particular one.
const GENERIC_NAME_KEYS = [
  'helpTranscript.device',
  ...HELP_CATEGORIES.map((category) => `helpCategories.${category}`),
];
const GENERIC_NAMES = new Set(
  LOCALES.flatMap((locale) => GENERIC_NAME_KEYS.map((key) => getTranslator(locale)(key))),
);

/** Adds up the tickets that picked a device and those that typed its name. */
export function mergeTicketCounts(ticketCounts, devices) {
  const devicesByIdOrKey = new Map(
    devices.flatMap((device) => [
      [device.id, device],
      [toDeviceKey(device.name), device],
    ]),
  );
  const totalsByKey = new Map();
  for (const { deviceId, device: typedName, count } of ticketCounts) {
    const registeredDevice = devicesByIdOrKey.get(deviceId ?? toDeviceKey(typedName));
    if (!registeredDevice && GENERIC_NAMES.has(typedName)) continue;
    const device = registeredDevice?.name ?? typedName;
    const key = toDeviceKey(device);
    totalsByKey.set(key, {
      device,
      deviceId: registeredDevice?.id ?? null,
      count: count + (totalsByKey.get(key)?.count ?? 0),
    });
  }
  return [...totalsByKey.values()];
}
