import { getIsoWeekday, getZonedDate, toIso } from '@daybench/rules/time';
import rrule from 'rrule';

const { RRule } = rrule;
const WEEKDAYS = [RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA, RRule.SU];

const RULE_BUILDERS = {
  daily: () => ({ freq: RRule.DAILY }),
  weekdays: () => ({ freq: RRule.WEEKLY, byweekday: WEEKDAYS.slice(0, 5) }),
  weekly: (firstDate) => ({ freq: RRule.WEEKLY, byweekday: WEEKDAYS[getIsoWeekday(firstDate) - 1] }),
  // The earlier of the day and the month's last day, so that a series on the 31st skips no month.
  monthly: (firstDate) => ({
    freq: RRule.MONTHLY,
    bymonthday: [Number(firstDate.slice(8)), -1],
    bysetpos: 1,
  }),
};

export function getFirstDate(event) {
  return event.startDate ?? getZonedDate(event.start, event.timeZone);
}

/**
 * Lists the dates of a repeating `event` from `fromDate`, up to `toDate` or at most `count` of them.
 * rrule gets floating dates, because its own time-zone support depends on the zone of the machine. Each rule
 * names its days, so expansion can begin at `fromDate` however old the series is.
 */
export function listSeriesDates(event, { fromDate, toDate, count = null }) {
  const firstDate = getFirstDate(event);
  const [untilDate] = [toDate, event.repeatUntil].filter(Boolean).sort();
  const rule = new RRule({
    ...RULE_BUILDERS[event.repeat](firstDate),
    dtstart: new Date(fromDate > firstDate ? fromDate : firstDate),
    until: untilDate ? new Date(untilDate) : null,
    count,
  });
  return rule.all().map((date) => toIso(date).slice(0, 10));
}

export function isSeriesDate(event, date) {
  return Boolean(event.repeat) && listSeriesDates(event, { fromDate: date, toDate: date }).length > 0;
}
