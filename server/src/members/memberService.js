import { NO_DEPARTMENT } from '@daybench/rules/members/memberSchemas';
import { toIso } from '@daybench/rules/time';
import { ConflictError, FieldError, ForbiddenError, NotFoundError } from '../platform/errors.js';
import { formatPhone } from '../users/phoneNumbers.js';
import { createMemberCardStore } from './memberCardStore.js';
import { createMemberStore } from './memberStore.js';
import { pageByName } from './nameSearch.js';

const MAX_ENTERPRISES_PER_USER = 100;

/** Who belongs to an enterprise, and the access guards that every area uses. */
export function createMemberService({ database, clock, hooks, services }) {
  const store = createMemberStore(database);
  const cardStore = createMemberCardStore(database);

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
    if (store.listEnterpriseIds(user.id).length >= MAX_ENTERPRISES_PER_USER)
      throw new ConflictError('tooManyEnterprises', { limit: MAX_ENTERPRISES_PER_USER });
    services.notifications.notifyUsers({
      userIds: store.listAdminIds(enterpriseId),
      enterpriseId,
      type: 'memberJoined',
      values: { name: user.name, enterprise: services.enterprises.getEnterprise(enterpriseId).name },
      path: `/members/${user.id}`,
    });
    store.activateMember({ enterpriseId, userId: user.id, role, joinedAt: toIso(clock.now()) });
    hooks.emit('member.joined', { enterpriseId, userId: user.id });
    services.enterprises.publishEnterpriseUpdate(enterpriseId);
  }

  function listMembers(user, enterpriseId, query) {
    requireMember(user, enterpriseId);
    const selectRows = query.departmentId ? cardStore.listDepartmentMembers : cardStore.listMembers;
    const departmentId = query.departmentId === NO_DEPARTMENT ? null : query.departmentId;
    return pageByName(query, (page) => selectRows({ ...page, enterpriseId, departmentId }), 'userId');
  }

  function listFormerMembers(user, enterpriseId, query) {
    requireAdmin(user, enterpriseId);
    return pageByName(query, (page) => cardStore.listFormerMembers({ ...page, enterpriseId }), 'userId');
  }

  /** Only admins see the card of a former member. */
  function viewMember(user, enterpriseId, userId) {
    const viewer = requireMember(user, enterpriseId);
    const card = cardStore.findCard(enterpriseId, userId);
    if (!card || (card.status === 'left' && viewer.role !== 'admin')) throw new NotFoundError();
    return { ...card, formattedPhone: formatPhone(card.phone) };
  }

  return {
    /** Returns the active membership `{ userId, role, title, departmentId, joinedAt }`, or undefined. */
    findMember: store.findActiveMember,
    findCard: cardStore.findCard,
    listMemberIds: store.listMemberIds,
    listAdminIds: store.listAdminIds,
    listEnterpriseIds: store.listEnterpriseIds,
    /** Returns a present or former member with all their `periods`, oldest first. */
    findMemberHistory: cardStore.findMemberHistory,
    /** In name order. */
    listPresentAndFormerIds: cardStore.listPresentAndFormerIds,
    /** In id order. */
    pagePresentAndFormerIds: cardStore.pagePresentAndFormerIds,
    countMembers: store.countMembers,
    isPresentOrFormerColleague: store.isPresentOrFormerColleague,
    requireMember,
    requireAdmin,
    assertActiveMembers,
    addMember,
    listMembers,
    listFormerMembers,
    viewMember,
  };
}
