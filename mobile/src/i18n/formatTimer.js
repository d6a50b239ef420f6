import { SECOND_MS } from '@daybench/rules/time';

const padDigits = (value) => String(value).padStart(2, '0');

/** Returns 'm:ss', or 'h:mm:ss' from one hour. */
export function formatTimer(durationMs) {
  const seconds = Math.round(Math.max(0, durationMs) / SECOND_MS);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const prefix = hours > 0 ? `${hours}:${padDigits(minutes % 60)}` : minutes;
  return `${prefix}:${padDigits(seconds % 60)}`;
}
