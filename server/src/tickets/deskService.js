import { getShortfallCents } from '@daybench/rules/ledger/shortfall';
import { DAY_MS, toIso } from '@daybench/rules/time';
import { toMatchQuery } from '../platform/fullTextSearch.js';
import { buildPage, decodeCursor } from '../platform/paging.js';
import { createMetricsStore } from './metricsStore.js';
import { createQueueStore } from './queueStore.js';

const METRICS_DAY_COUNT = 30;

/** What the provider's staff read across customers. */
export function createDeskService({ database, clock, services }) {
  const queueStore = createQueueStore(database);
  const metricsStore = createMetricsStore(database);

  function getStaffFilter(user) {
    return { userId: user.id, isAdmin: Number(services.provider.requireStaff(user).role === 'admin') };
  }

  /** Work views list the oldest ticket first. The 'all' view and a search list the newest first. */
  function selectQueueRows(filter, { view, q, cursor }) {
    const matchQuery = toMatchQuery(q);
    const isWorkView = view !== 'all' && !matchQuery;
    const [cursorNumber] = decodeCursor(cursor, [isWorkView ? 0 : Number.MAX_SAFE_INTEGER]);
    if (isWorkView) return queueStore.listWork(view, { ...filter, cursorNumber });
    if (matchQuery) return queueStore.listMatches({ ...filter, cursorNumber, matchQuery });
    return queueStore.listHistory({ ...filter, cursorNumber });
  }

  function listQueue(user, query) {
    const rows = selectQueueRows({ ...getStaffFilter(user), limit: query.limit }, query);
    return buildPage(rows, query.limit, (row) => [row.number]);
  }

  function listAgents(user) {
    services.provider.requireStaff(user);
    const items = services.provider
      .listStaff()
      .map((member) => ({ ...member, activeCount: metricsStore.countActiveOfAgent(member.userId) }));
    return { items, next: null };
  }

  function getMetrics(user) {
    services.provider.requireAdmin(user);
    const { id, currency } = services.enterprises.findProvider();
    const since = toIso(clock.now() - METRICS_DAY_COUNT * DAY_MS);
    const statusGroups = metricsStore.listActiveGroups();
    return {
      dayCount: METRICS_DAY_COUNT,
      currency,
      statusCounts: Object.fromEntries(statusGroups.map(({ status, count }) => [status, count])),
      heldCents: statusGroups.reduce((sum, group) => sum + group.heldCents, 0),
      earnedCents: services.accounts.getEarnedCents(id),
      ...metricsStore.getQuoteMetrics(since),
      ...metricsStore.getClosingMetrics(since),
      agents: metricsStore.listClosingMetricsByAgent(since),
    };
  }

  /** Whether the customer could pay `quoteCents`. Only a provider admin also gets the account's figures. */
  function checkFunding(user, ticketId, quoteCents) {
    const ticket = services.ticketAccess.requireVisibleTicket(user, ticketId);
    const { role } = services.provider.requireStaff(user);
    const account = services.accounts.getAccount(ticket.enterpriseId);
    const shortfallCents = getShortfallCents(account, quoteCents);
    const canPay = shortfallCents === 0;
    if (role !== 'admin') return { canPay };
    return { canPay, shortfallCents, requiredCreditLimitCents: account.creditLimitCents + shortfallCents };
  }

  return {
    listQueue,
    countQueue: (user) => queueStore.countWork(getStaffFilter(user)),
    listAgents,
    getMetrics,
    checkFunding,
  };
}
