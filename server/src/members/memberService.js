import { splitSearchTerms } from '@daybench/rules/searchText';
import { toIso } from '@daybench/rules/time';
import { FieldError, ForbiddenError, NotFoundError } from '../platform/errors.js';
import { buildPage, decodeCursor } from '../platform/paging.js';
import { createMemberStore } from './memberStore.js';

/** Who belongs to an enterprise, and the access guards that every area uses. */
export function createMemberService({ database, clock, hooks, services }) {
  const store = createMemberStore(database);

  /** Throws 404, because an outsider may not learn that the enterprise or its record exists. */
  function requireMember(user, enterpriseId) {
    const member = store.findActiveMember(enterpriseId, user.id);
    if (!member) throw new NotFoundError();
    return member;
  }

  function requireAdmin(user, enterpriseId) {
    const member = requireMember(user, enterpriseId);
    if (member.role !== 'admin') throw new ForbiddenError('adminOnly');
    return member;
  }

  /** Guards ids from a request body: throws a 422 on `fieldPath` unless all are active members. */
  function assertActiveMembers(enterpriseId, userIds, fieldPath) {
    if (!userIds.every((userId) => store.findActiveMember(enterpriseId, userId))) {
      throw new FieldError(fieldPath, 'notAMember');
    }
  }

  function addMember(enterpriseId, user, role) {
    services.notifications.notifyUsers({
      userIds: store.listAdminIds(enterpriseId),
      enterpriseId,
      type: 'memberJoined',
      values: { name: user.name, enterprise: services.enterprises.getEnterprise(enterpriseId).name },
      path: '/admin/invite',
    });
    store.activateMember({ enterpriseId, userId: user.id, role, joinedAt: toIso(clock.now()) });
    hooks.emit('member.joined', { enterpriseId, userId: user.id });
    services.enterprises.publishEnterpriseUpdate(enterpriseId);
  }

  function listMembers(user, enterpriseId, { q, cursor, limit }) {
    requireMember(user, enterpriseId);
    const [afterSortKey, afterUserId] = decodeCursor(cursor, ['', '']);
    const rows = store.listMembers({
      enterpriseId,
      terms: splitSearchTerms(q),
      afterSortKey,
      afterUserId,
      limit,
    });
    const { items, next } = buildPage(rows, limit, (row) => [row.sortKey, row.userId]);
    return { items: items.map(({ sortKey, ...member }) => member), next };
  }

  return {
    /** Returns the active membership `{ userId, role, title, joinedAt }`, or undefined. */
    findMember: store.findActiveMember,
    listMemberIds: store.listMemberIds,
    listAdminIds: store.listAdminIds,
    countMembers: store.countMembers,
    requireMember,
    requireAdmin,
    assertActiveMembers,
    addMember,
    listMembers,
  };
}
