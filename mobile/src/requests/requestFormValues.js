import { PUNCH_KINDS } from '@daybench/rules/attendance/attendanceSchemas';
import { getShiftBounds, getWorkDay, isWorkingDay } from '@daybench/rules/attendance/workSchedule';
import { dateSchema, instantSchema } from '@daybench/rules/commonSchemas';
import { formatAmountInput, parseAmountInput } from '@daybench/rules/money';
import { getExpensePeriod } from '@daybench/rules/requests/expenses';
import { getHalfDayInterval, toHalfDay } from '@daybench/rules/requests/leaveHalfDays';
import { getDefaultOvertimeSubtype } from '@daybench/rules/requests/overtimeHours';
import { addDaysToDate, getZonedDate, HOUR_MS, toIso } from '@daybench/rules/time';

// Each request type maps between its form's values and the API. `context` is `{ schedule, locale, now, params }`,
// where `params` are the route's.

export const EMPTY_EXPENSE_ITEM = { category: 'travel', amountCents: '', description: '' };

const leaveMapper = {
  /** Proposes the whole of the first working day from `params.date`, or from tomorrow. */
  getDefaults({ schedule, now, params }) {
    let date = dateSchema.safeParse(params.date).data ?? addDaysToDate(getWorkDay(schedule, now), 1);
    while (!isWorkingDay(schedule, date)) date = addDaysToDate(date, 1);
    return { subtype: 'annual', start: toHalfDay(date, 1), end: toHalfDay(date, 2) };
  },
  fromRequest: ({ subtype, firstHalfDay, lastHalfDay }) => ({
    subtype,
    start: firstHalfDay,
    end: lastHalfDay,
  }),
  toInput: ({ start, end }, { schedule }) => ({
    start: toIso(getHalfDayInterval(schedule, start).start),
    end: toIso(getHalfDayInterval(schedule, end).end),
  }),
};

const overtimeMapper = {
  /** Proposes the hour after today's shift or, on a rest day, the shift's first hour. */
  getDefaults({ schedule, now }) {
    const date = getWorkDay(schedule, now);
    const bounds = getShiftBounds(schedule, date);
    const start = isWorkingDay(schedule, date) ? bounds.end : bounds.start;
    return {
      subtype: getDefaultOvertimeSubtype(schedule, start),
      start: toIso(start),
      end: toIso(start + HOUR_MS),
    };
  },
  fromRequest: ({ subtype, start, end }) => ({ subtype, start, end }),
};

/** An empty amount is null, which only a draft accepts. Text that does not parse is NaN, which nothing accepts. */
function toAmountCents(text, locale) {
  return text.trim() === '' ? null : (parseAmountInput(text, locale).cents ?? NaN);
}

// In the form, an item's `amountCents` holds the typed text, so that the schema's error lands on its field.
const expenseMapper = {
  getDefaults({ schedule, now }) {
    const today = getZonedDate(now, schedule.timeZone);
    return { start: today, end: today, items: [EMPTY_EXPENSE_ITEM] };
  },
  fromRequest: ({ start, end, timeZone, items }, { locale }) => ({
    start: getZonedDate(start, timeZone),
    end: getZonedDate(end, timeZone),
    items: items.map((item) => ({
      ...EMPTY_EXPENSE_ITEM,
      ...item,
      amountCents: item.amountCents === null ? '' : formatAmountInput(item.amountCents, locale),
    })),
  }),
  toInput: ({ start, end, items }, { schedule, locale }) => ({
    ...getExpensePeriod(start, end, schedule.timeZone),
    items: items.map((item) => ({ ...item, amountCents: toAmountCents(item.amountCents, locale) })),
  }),
};

const correctionMapper = {
  getDefaults({ schedule, now, params }) {
    const shiftStart = getShiftBounds(schedule, getWorkDay(schedule, now)).start;
    return {
      subtype: PUNCH_KINDS.includes(params.kind) ? params.kind : 'in',
      start: instantSchema.safeParse(params.at).data ?? toIso(Math.min(shiftStart, now)),
    };
  },
  fromRequest: ({ subtype, start }) => ({ subtype, start }),
};

const MAPPERS = {
  leave: leaveMapper,
  overtime: overtimeMapper,
  expense: expenseMapper,
  correction: correctionMapper,
};

/** `source` is the draft being edited or the request being copied, if any. */
export function getInitialFormValues(type, { source, approvers }, context) {
  return {
    ...(source ? MAPPERS[type].fromRequest(source, context) : MAPPERS[type].getDefaults(context)),
    type,
    reason: source?.reason ?? '',
    attachments: source?.attachments ?? [],
    approverIds: source?.draftApprovers ?? approvers,
  };
}

export function toRequestInput({ approverIds = [], ...values }, context) {
  return {
    ...values,
    ...MAPPERS[values.type].toInput?.(values, context),
    approverIds: approverIds.map((approver) => approver.userId),
  };
}
