import { START_TIMEOUT_MS } from '@daybench/rules/tickets/ticketTransitions';
import { toEpochMs, toIso } from '@daybench/rules/time';

/** Returns the instant from which the customer may cancel a paid ticket whose service has not started. */
export function getRefundableAt({ paidAt, visitStart }) {
  return toIso(Math.max(toEpochMs(paidAt), toEpochMs(visitStart ?? paidAt)) + START_TIMEOUT_MS);
}
