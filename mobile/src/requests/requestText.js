import { parseHalfDay } from '@daybench/rules/requests/leaveHalfDays';

const STATUS_TONES = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
};

/** Returns the `{ label, tone }` of a request's StatusChip. */
export function describeRequestStatus({ status, currentStep, steps }, t) {
  return {
    tone: STATUS_TONES[status],
    label: t(`requests.statuses.${status}`, { step: currentStep, total: steps.length }),
  };
}

export function describeLeavePeriod(request, t, formatDate) {
  const dates = [request.firstHalfDay, request.lastHalfDay].map((halfDay) =>
    formatDate(parseHalfDay(halfDay).date),
  );
  return `${[...new Set(dates)].join(' – ')} · ${t('common.dayCount', { count: request.days })}`;
}
