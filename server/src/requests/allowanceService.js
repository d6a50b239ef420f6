import { groupBy } from '@daybench/rules/groupBy';
import { computeLeaveBalances } from '@daybench/rules/requests/leaveBalances';
import { getDateHalfDayRange } from '@daybench/rules/requests/leaveHalfDays';
import { toIso } from '@daybench/rules/time';
import { FieldError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { createAllowanceStore } from './allowanceStore.js';

const MAX_YEARLY_ADJUSTMENT_COUNT = 200;

const groupByUser = (rows) => groupBy(rows, (row) => row.userId);

/** Yearly leave allowances. They inform requesters and approvers, and never refuse a request. */
export function createAllowanceService({ database, clock, realtime, services }) {
  const store = createAllowanceStore(database);

  /** Returns `{ userId, ...balance }` for each balance of `userIds`; see computeLeaveBalances. Checks no access. */
  function computeBalances(enterpriseId, userIds, year) {
    const filter = { enterpriseId, userIds, year, ...getDateHalfDayRange(`${year}-01-01`, `${year}-12-31`) };
    const defaults = store.listDefaults(filter);
    const allowances = groupByUser(store.listPersonalAllowances(filter));
    const adjustments = groupByUser(store.listAdjustments(filter));
    if (defaults.length === 0 && allowances.size === 0 && adjustments.size === 0) return [];

    const leave = groupByUser(store.listClippedLeave(filter));
    const getSchedule = services.workSchedules.loadSchedules(enterpriseId);

    return userIds.flatMap((userId) =>
      computeLeaveBalances({
        schedule: getSchedule(userId),
        defaults,
        allowances: allowances.get(userId) ?? [],
        adjustments: adjustments.get(userId) ?? [],
        leave: leave.get(userId) ?? [],
      }).map((balance) => ({ userId, ...balance })),
    );
  }

  function listMemberBalances(enterpriseId, userId, year) {
    return computeBalances(enterpriseId, [userId], year);
  }

  function listAllowances(user, enterpriseId, { year, ...query }) {
    services.members.requireAdmin(user, enterpriseId);
    const members = services.members.listMembers(user, enterpriseId, query);
    const balances = computeBalances(
      enterpriseId,
      members.items.map((member) => member.userId),
      year,
    );
    const items = members.items.map(({ userId, name, avatarUrl }) => ({
      userId,
      name,
      avatarUrl,
      balances: balances.filter((balance) => balance.userId === userId),
    }));
    return { items, next: members.next, defaults: store.listDefaults({ enterpriseId, year }) };
  }

  function viewMemberAllowances(user, enterpriseId, userId, year) {
    const isVisible =
      services.members.requireMember(user, enterpriseId).role === 'admin' || userId === user.id;
    if (!isVisible || !services.members.findMember(enterpriseId, userId)) throw new NotFoundError();
    return {
      userId,
      name: services.users.getUser(userId).name,
      year,
      balances: listMemberBalances(enterpriseId, userId, year),
      allowances: store.listPersonalAllowances({ enterpriseId, userIds: [userId], year }),
      adjustments: store.listAdjustments({ enterpriseId, userIds: [userId], year }),
    };
  }

  /** A null `userId` concerns every member. */
  function publishChange(enterpriseId, userId) {
    const data = { enterpriseId, userId };
    if (!userId) return services.broadcasts.broadcastEvent(enterpriseId, 'allowance.updated', data);
    realtime.publishEvent(
      [userId, ...services.members.listAdminIds(enterpriseId)],
      'allowance.updated',
      data,
    );
  }

  function saveAllowance(user, enterpriseId, allowance) {
    services.members.requireAdmin(user, enterpriseId);
    if (allowance.userId) services.members.assertActiveMembers(enterpriseId, [allowance.userId], 'userId');
    store.saveAllowance({ ...allowance, enterpriseId });
    publishChange(enterpriseId, allowance.userId);
    return allowance;
  }

  function addAdjustment(user, enterpriseId, userId, input) {
    services.members.requireAdmin(user, enterpriseId);
    const { adjustments } = viewMemberAllowances(user, enterpriseId, userId, input.year);
    if (adjustments.length >= MAX_YEARLY_ADJUSTMENT_COUNT) {
      throw new FieldError('days', 'tooManyAdjustments', { limit: MAX_YEARLY_ADJUSTMENT_COUNT });
    }
    const adjustment = { ...input, id: createId(), userId, at: toIso(clock.now()) };
    store.insertAdjustment({ ...adjustment, enterpriseId, actorId: user.id });
    publishChange(enterpriseId, userId);
    return adjustment;
  }

  return {
    listMemberBalances,
    computeBalances,
    listAllowances,
    viewMemberAllowances,
    saveAllowance,
    addAdjustment,
  };
}
