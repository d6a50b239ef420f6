import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daybench/rules/time';

const STATUS_TONES = {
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

export function describeTicketStatus({ status }, t) {
  return { label: t(`tickets.statuses.${status}`), tone: STATUS_TONES[status] };
}

export function describePaymentStatus({ paymentStatus }, t) {
  return { label: t(`tickets.paymentStatuses.${paymentStatus}`), tone: PAYMENT_TONES[paymentStatus] };
}

/** Formats a duration by its two largest units, such as '2 d 5 h'. */
export function formatTimeSpan(durationMs, t) {
  const totalMs = Math.max(0, durationMs);
  const days = Math.floor(totalMs / DAY_MS);
  const hours = Math.floor((totalMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((totalMs % HOUR_MS) / MINUTE_MS);
  const parts = [];
  if (days > 0) parts.push(t('tickets.duration.days', { days }));
  if (hours > 0) parts.push(t('tickets.duration.hours', { hours }));
  if (days === 0 && (minutes > 0 || hours === 0)) parts.push(t('tickets.duration.minutes', { minutes }));
  return parts.join(' ');
}

export function formatVisit({ visitStart, visitEnd }, formatInstant) {
  return `${formatInstant(visitStart, 'longDateTime')} – ${formatInstant(visitEnd, 'time')}`;
}
