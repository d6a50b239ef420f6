import { addDaysToDate, getZonedInstant, SECOND_MS, toIso } from '../time.js';

/** An item without an amount, which a draft may have, counts as 0. */
export function sumItemCents(items) {
  return items.reduce((totalCents, item) => totalCents + (item.amountCents ?? 0), 0);
}

/** Returns the ISO `{ start, end }` that covers both dates entirely in `timeZone`. */
export function getExpensePeriod(firstDate, lastDate, timeZone) {
  return {
    start: toIso(getZonedInstant(firstDate, '00:00', timeZone)),
    end: toIso(getZonedInstant(addDaysToDate(lastDate, 1), '00:00', timeZone) - SECOND_MS),
  };
}
