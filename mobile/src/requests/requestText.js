import { parseHalfDay } from '@daybench/rules/requests/leaveHalfDays';
import { getZonedDate } from '@daybench/rules/time';

// `format` comes from useRequestFormat: useFormatter's functions, `t` and the year that dates may leave out.

export const REQUEST_ICONS = {
  leave: 'beach',
  overtime: 'clock-plus-outline',
  expense: 'receipt-text-outline',
  correction: 'clock-edit-outline',
};

const STATUS_TONES = { pending: 'warning', approved: 'success', rejected: 'error', reimbursed: 'primary' };

/** Returns the `{ label, tone }` of a request's StatusTag. */
export function describeStatus({ status, reimbursedAt, currentStep, steps }, { t }) {
  const shownStatus = reimbursedAt ? 'reimbursed' : status;
  return {
    tone: STATUS_TONES[shownStatus],
    label: t(`requests.statuses.${shownStatus}`, { step: currentStep, total: steps.length }),
  };
}

export function describeType({ type, subtype }, { t }) {
  return type === 'leave' ? t(`leaveTypes.${subtype}`) : t(`requestTypes.${type}`);
}

/** What is asked for, in one figure. */
export function describeQuantity(request, { t, formatMoney, formatInstant }) {
  if (request.type === 'leave') return t('common.dayCount', { count: request.days });
  if (request.type === 'overtime') return t('requests.hourCount', { count: request.hours });
  if (request.type === 'expense') return formatMoney(request.amountCents, request.currency);
  return t(`requests.punchTimes.${request.subtype}`, {
    time: formatInstant(request.start, 'time', request.timeZone),
  });
}

function describeDate(date, style, { formatDate, impliedYear }) {
  return formatDate(date, date.startsWith(`${impliedYear}-`) ? style : 'fullDate');
}

function describeDateRange(dates, format) {
  return [...new Set(dates)].map((date) => describeDate(date, 'date', format)).join(' – ');
}

export function describeHalfDayRange({ firstHalfDay, lastHalfDay }, format) {
  const [first, last] = [firstHalfDay, lastHalfDay].map(parseHalfDay);
  const dates = describeDateRange([first.date, last.date], format);
  if (firstHalfDay !== lastHalfDay) return dates;
  return `${dates} · ${format.t(first.half === 1 ? 'requests.firstHalf' : 'requests.secondHalf')}`;
}

export function describeDates(request, format) {
  if (request.type === 'leave') return describeHalfDayRange(request, format);
  return describeDateRange(
    [request.start, request.end].map((instant) => getZonedDate(instant, request.timeZone)),
    format,
  );
}

function describeInstant(instant, timeZone, format) {
  return `${describeDate(getZonedDate(instant, timeZone), 'longDate', format)} ${format.formatInstant(instant, 'time', timeZone)}`;
}

/** Returns the `[label, value]` pairs of a request's details. */
export function listRequestFields(request, format) {
  const { t } = format;
  const { type, subtype, start, end, timeZone, reason } = request;
  const hasTimes = type === 'leave' || type === 'overtime';
  return [
    type === 'overtime' && [t('requests.overtimeType'), t(`overtimeTypes.${subtype}`)],
    hasTimes && [t('requests.start'), describeInstant(start, timeZone, format)],
    hasTimes && [t('requests.end'), describeInstant(end, timeZone, format)],
    !hasTimes && [t('requests.date'), describeDates(request, format)],
    reason && [t('requests.reason'), reason],
  ].filter(Boolean);
}
