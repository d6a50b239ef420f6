import { sumFigures } from '@daybench/rules/attendance/attendanceDay';
import { groupBy } from '@daybench/rules/groupBy';
import { getMonthRange, listDates } from '@daybench/rules/time';
import { buildPage, decodeCursor } from '../platform/paging.js';
import { viewDay, viewPerson } from './attendanceViews.js';

const isReportedDay = ({ status, figures }) => status !== 'notMember' || figures.overtimeHours > 0;

function addToDateTotals(dateTotals, { figures }) {
  dateTotals.workingDays += figures.workingDays;
  dateTotals.presentDays += figures.presentDays;
  dateTotals.leaveDays += figures.leaveDays;
  dateTotals.absentDays += figures.absentDays;
}

/** Returns each approved leave request with the number of `days` that it counts among the evaluated `days`. */
function listLeaveTaken(days) {
  const halfDaysByRequest = groupBy(
    days.flatMap(({ summary }) => summary.halfDayLeave),
    (request) => request,
  );
  return Array.from(halfDaysByRequest, ([request, halfDays]) => ({ ...request, days: halfDays.length / 2 }));
}

function viewExportedDay(day) {
  return {
    ...viewDay(day),
    notes: day.punches.map(({ note }) => note).filter(Boolean),
    isCorrected: day.punches.some(({ requestId }) => requestId),
  };
}

/** The monthly sheet, the days behind its figures, and its export. All three come from the same evaluation. */
export function createSheetService({ services }) {
  /** Skips people who were no member in `month` and have nothing recorded in it. */
  async function* evaluateMonth({ month, ...filter }, options) {
    for await (const member of services.attendanceDays.evaluateMembers(
      { ...filter, ...getMonthRange(month) },
      options,
    )) {
      if (member.days.some(isReportedDay)) yield member;
    }
  }

  async function viewSheet(user, enterpriseId, month) {
    services.members.requireAdmin(user, enterpriseId);
    const { firstDate, lastDate } = getMonthRange(month);
    const emptyTotals = { workingDays: 0, presentDays: 0, leaveDays: 0, absentDays: 0 };
    const dates = listDates(firstDate, lastDate).map((date) => ({ date, ...emptyTotals }));
    const people = [];
    for await (const { person, days } of evaluateMonth({ enterpriseId, month })) {
      const isExempt = days.some(({ plan }) => plan.isExempt);
      people.push({ ...viewPerson(person), isExempt, figures: sumFigures(days) });
      days.forEach((day, index) => addToDateTotals(dates[index], day));
    }
    return { month, figures: sumFigures(people), dates, people };
  }

  /** Lists the days that add to `figure`, by date. An admin gets everyone's, or those of `query.userId`. */
  async function listFigureDays(user, enterpriseId, { month, figure, cursor, limit, ...query }) {
    const userId = services.punches.resolveVisibleUserId(user, enterpriseId, query.userId);
    const [afterSortKey] = decodeCursor(cursor, ['']);
    const rows = [];
    for await (const { person, days } of evaluateMonth({ enterpriseId, userId, month })) {
      for (const day of days.filter(({ figures }) => figures[figure] > 0)) {
        const sortKey = `${day.plan.date} ${person.name} ${person.userId}`;
        if (sortKey > afterSortKey) rows.push({ sortKey, person, day });
      }
    }
    rows.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
    const { items, next } = buildPage(rows, limit, ({ sortKey }) => [sortKey]);
    return { items: items.map(({ person, day }) => ({ ...viewPerson(person), ...viewDay(day) })), next };
  }

  /** Paged by user id, which bounds the size of each answer. */
  async function exportMonth(user, enterpriseId, { month, cursor, limit }) {
    services.members.requireAdmin(user, enterpriseId);
    const [afterUserId] = decodeCursor(cursor, ['']);
    const remainingIds = services.members.pagePresentAndFormerIds(enterpriseId, afterUserId, limit);
    const { items: userIds, next } = buildPage(remainingIds, limit, (userId) => [userId]);

    const filter = { enterpriseId, ...getMonthRange(month) };
    const pendingCorrections = services.attendanceDays.listPendingCorrections(filter);
    const balances = services.allowances.computeBalances(enterpriseId, userIds, Number(month.slice(0, 4)));

    function exportPerson({ person, days, overtime }) {
      const isOwnRecord = ({ userId }) => userId === person.userId;
      return {
        ...viewPerson(person),
        figures: sumFigures(days),
        days: days.filter(isReportedDay).map(viewExportedDay),
        leave: listLeaveTaken(days),
        overtime,
        pendingCorrections: pendingCorrections.filter(isOwnRecord),
        balances: balances.filter(isOwnRecord),
      };
    }
    const members = evaluateMonth({ enterpriseId, month }, { userIds, hasPunchDetails: true });
    const items = [];
    for await (const member of members) items.push(exportPerson(member));
    return { items, next };
  }

  return { viewSheet, listFigureDays, exportMonth };
}
