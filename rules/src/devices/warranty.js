import { addDaysToDate } from '../time.js';

const WARRANTY_WARNING_DAYS = 60;

/** Returns 'active', 'ending' or 'expired' as of the date `today`, or null without a `warrantyEndDate`. */
export function getWarrantyStatus({ warrantyEndDate }, today) {
  if (!warrantyEndDate) return null;
  if (warrantyEndDate < today) return 'expired';
  return warrantyEndDate <= addDaysToDate(today, WARRANTY_WARNING_DAYS) ? 'ending' : 'active';
}
