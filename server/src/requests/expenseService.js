import { getExpensePeriod, sumItemCents } from '@daybench/rules/requests/expenses';
import { isReimbursable } from '@daybench/rules/requests/requestActions';
import { findPeriodErrorKey } from '@daybench/rules/requests/requestSchemas';
import { addMonthsToMonth, getZonedDate, getZonedInstant, toIso } from '@daybench/rules/time';
import { ApiError, ConflictError } from '../platform/errors.js';
import { buildPage, decodeCursor } from '../platform/paging.js';
import { createExpenseStore } from './expenseStore.js';

/** Returns the ISO `{ start, end }` of `month` in `timeZone`. `end` is exclusive. */
function getMonthPeriod(month, timeZone) {
  const getMonthStart = (startMonth) => toIso(getZonedInstant(`${startMonth}-01`, '00:00', timeZone));
  return { start: getMonthStart(month), end: getMonthStart(addMonthsToMonth(month, 1)) };
}

export function createExpenseService({ database, clock, hooks, services }) {
  const store = createExpenseStore(database);

  hooks.on('request.approved', ({ user, request }) => {
    if (request.type !== 'expense') return;
    const recipientIds = services.members.listAdminIds(request.enterpriseId);
    services.requestEvents.sendNotification(user, request, { kind: 'reimbursable', recipientIds });
  });

  function deriveFields(request) {
    const { timeZone, currency } = services.enterprises.getEnterprise(request.enterpriseId);
    const today = getZonedDate(clock.now(), timeZone);
    const todayPeriod = getExpensePeriod(today, today, timeZone);
    const period = { start: request.start ?? todayPeriod.start, end: request.end ?? todayPeriod.end };
    const errorKey = findPeriodErrorKey(period);
    if (errorKey) throw new ApiError(422, 'invalid', { fieldErrors: { end: { key: errorKey } } });
    return {
      ...period,
      subtype: request.items[0].category,
      amountCents: sumItemCents(request.items),
      currency,
    };
  }

  function markReimbursed(user, requestId) {
    const request = services.requestViews.requireRequest(user, requestId);
    services.members.requireAdmin(user, request.enterpriseId);
    if (!isReimbursable(request)) throw new ConflictError('notReimbursable');
    store.markReimbursed(requestId, toIso(clock.now()));
    services.requestEvents.appendLogEntry(user, requestId, { kind: 'reimbursed' });
    services.requestEvents.sendNotification(user, request, {
      kind: 'reimbursed',
      recipientIds: [request.requesterId],
    });
    return services.requestEvents.publishChange(user, requestId);
  }

  /**
   * Lists the expenses whose final approval fell in `month` or, without one, all that are not yet reimbursed.
   * The first page also has `totals`, one for each currency.
   */
  function listExpenses(user, enterpriseId, { month, cursor, limit }) {
    services.members.requireAdmin(user, enterpriseId);
    const { timeZone } = services.enterprises.getEnterprise(enterpriseId);
    const report = month ? store.periodReport : store.outstandingReport;
    const [afterDecidedAt, afterId] = decodeCursor(cursor, ['', '']);
    const filter = {
      enterpriseId,
      afterDecidedAt,
      afterId,
      limit,
      ...(month && getMonthPeriod(month, timeZone)),
    };
    const page = services.requestViews.expandPage(
      enterpriseId,
      buildPage(report.selectPage(filter), limit, (row) => [row.decidedAt, row.id]),
    );
    return cursor ? page : { ...page, totals: report.listTotals(filter) };
  }

  return { deriveFields, markReimbursed, listExpenses };
}
