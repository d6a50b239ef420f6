import { addDaysToDate, getIsoWeekday, getMonthRange, listDates } from '@daybench/rules/time';

/** The ISO weekday on which the week starts: Sunday in Taiwan, Monday in France, China and the UK. */
function getFirstWeekday(locale) {
  return locale === 'zh-Hant' ? 7 : 1;
}

/** Returns the whole weeks that cover `month` ('YYYY-MM'), each an array of seven dates. */
export function listMonthWeeks(month, locale) {
  const { firstDate, lastDate } = getMonthRange(month);
  const leadingDayCount = (getIsoWeekday(firstDate) - getFirstWeekday(locale) + 7) % 7;
  const weeks = [];
  for (
    let start = addDaysToDate(firstDate, -leadingDayCount);
    start <= lastDate;
    start = addDaysToDate(start, 7)
  ) {
    weeks.push(listDates(start, addDaysToDate(start, 6)));
  }
  return weeks;
}
