import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daybench/rules/time';

export const STATUS_TONES = {
  open: 'primary',
  quoted: 'warning',
  paid: 'secondary',
  in_service: 'secondary',
  awaiting_confirm: 'warning',
  disputed: 'error',
  closed: 'success',
  cancelled: 'neutral',
};

const PAYMENT_TONES = {
  unpaid: 'neutral',
  held: 'primary',
  released: 'success',
  refunded: 'secondary',
  split: 'secondary',
};

export const MODE_ICONS = { remote: 'monitor-share', onsite: 'map-marker-outline' };

export function describeTicketStatus({ status }, t) {
  return { label: t(`tickets.statuses.${status}`), tone: STATUS_TONES[status] };
}

export function describePaymentStatus({ paymentStatus }, t) {
  return { label: t(`tickets.paymentStatuses.${paymentStatus}`), tone: PAYMENT_TONES[paymentStatus] };
}

/** Formats a duration by its two largest units, such as '2 d 5 h'. */
export function formatDuration(durationMs, t) {
  const totalMs = Math.max(0, durationMs);
  const days = Math.floor(totalMs / DAY_MS);
  const hours = Math.floor((totalMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((totalMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) return t('tickets.duration.days', { days, hours });
  if (hours > 0) return t('tickets.duration.hours', { hours, minutes });
  return t('tickets.duration.minutes', { minutes });
}
