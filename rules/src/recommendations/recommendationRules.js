import { getWarrantyStatus } from '../devices/warranty.js';
import { DAY_MS, toEpochMs } from '../time.js';

export const TICKET_WINDOW_DAYS = 90;
export const ALERT_WINDOW_DAYS = 30;
export const STALE_ALERT_DAYS = 2;
export const DISMISSAL_DAYS = 90;
const MIN_REPEAT_COUNT = 3;
const SERVICE_LIFE_YEARS = { computer: 5, phone: 4, printer: 7, network: 6, server: 5, meeting: 7 };

function countWholeYears(firstDate, lastDate) {
  const isBeforeAnniversary = lastDate.slice(5) < firstDate.slice(5);
  return Number(lastDate.slice(0, 4)) - Number(firstDate.slice(0, 4)) - Number(isBeforeAnniversary);
}

function recommendForRepeats(kind, deviceCounts, days) {
  return deviceCounts
    .filter(({ count }) => count >= MIN_REPEAT_COUNT)
    .map(({ device, deviceId, count }) => ({ kind, device, deviceId, values: { total: count, days } }));
}

function recommendForDevice(registeredDevice, today) {
  const { id: deviceId, name: device, type, purchaseDate, warrantyEndDate } = registeredDevice;
  const recommendations = [];
  if (getWarrantyStatus(registeredDevice, today) === 'ending')
    recommendations.push({ kind: 'warrantyEnding', device, deviceId, values: { date: warrantyEndDate } });
  const years = purchaseDate ? countWholeYears(purchaseDate, today) : 0;
  const serviceLifeYears = SERVICE_LIFE_YEARS[type] ?? Infinity;
  if (years >= serviceLifeYears)
    recommendations.push({ kind: 'oldDevice', device, deviceId, values: { years, serviceLifeYears } });
  return recommendations;
}

/** In descending order of urgency. */
export const RECOMMENDATION_KINDS = [
  'unresolvedAlert',
  'recurringAlerts',
  'repeatTickets',
  'warrantyEnding',
  'oldDevice',
];

/** Returns `{ kind, device, deviceId, alertId, values }` for each finding. `values` are its reasons. */
export function buildRecommendations({ devices, recentTickets, recentAlerts, staleAlerts, now, today }) {
  return [
    ...staleAlerts.map(({ text, receivedAt, ...alert }) => ({
      kind: 'unresolvedAlert',
      ...alert,
      values: { text, days: Math.floor((now - toEpochMs(receivedAt)) / DAY_MS) },
    })),
    ...recommendForRepeats('recurringAlerts', recentAlerts, ALERT_WINDOW_DAYS),
    ...recommendForRepeats('repeatTickets', recentTickets, TICKET_WINDOW_DAYS),
    ...devices.flatMap((device) => recommendForDevice(device, today)),
  ];
}
