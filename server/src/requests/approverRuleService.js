import { REQUEST_TYPES } from '@daybench/rules/requests/requestTypes';
import { FieldError } from '../platform/errors.js';
import { createApprovalStore } from './approvalStore.js';
import { createApproverRuleStore } from './approverRuleStore.js';

const MAX_SUGGESTION_COUNT = 3;

/** Who approves a request: the chain that an admin set for its type, or else the requester's choice. */
export function createApproverRuleService({ database, hooks, services }) {
  const store = createApproverRuleStore(database);
  const approvalStore = createApprovalStore(database);

  hooks.on('member.left', ({ enterpriseId, userId }) => store.deleteUserSteps(enterpriseId, userId));

  const hasOneMember = (enterpriseId) => services.members.countMembers(enterpriseId) === 1;
  const getRule = (enterpriseId, type) => ({ type, steps: store.listSteps(enterpriseId, type) });

  /** Returns `{ userId, name, avatarUrl }` for `userIds`, without repeats, leavers and the requester. */
  function listEligibleApprovers({ enterpriseId, requesterId }, userIds) {
    return [...new Set(userIds)]
      .filter((userId) => userId !== requesterId && services.members.findMember(enterpriseId, userId))
      .map((userId) => services.users.getUser(userId))
      .map(({ id, name, avatarUrl }) => ({ userId: id, name, avatarUrl }));
  }

  function assertEligibleApprovers({ enterpriseId, requesterId }, userIds, fieldPath) {
    services.members.assertActiveMembers(enterpriseId, userIds, fieldPath);
    if (userIds.includes(requesterId) && !hasOneMember(enterpriseId))
      throw new FieldError(fieldPath, 'selfApproval');
  }

  function listRuleApprovers(request) {
    const { enterpriseId, requesterId, type } = request;
    const userIds = store
      .listSteps(enterpriseId, type)
      .map((step) => step.userId ?? services.departments.findHeadId(enterpriseId, requesterId));
    return listEligibleApprovers(request, userIds.filter(Boolean));
  }

  function listLastApprovers(request, type) {
    const filter = { enterpriseId: request.enterpriseId, userId: request.requesterId, type };
    return listEligibleApprovers(request, approvalStore.listLastApproverIds(filter));
  }

  /** The likely choices of a first request: the department's head, then the admins. */
  function listSuggestedApprovers(request) {
    const { enterpriseId, requesterId } = request;
    const userIds = [
      services.departments.findHeadId(enterpriseId, requesterId),
      ...services.members.listAdminIds(enterpriseId),
    ];
    return listEligibleApprovers(request, userIds.filter(Boolean)).slice(0, MAX_SUGGESTION_COUNT);
  }

  /** Returns the `approvers` that a form shows. Only with the `approverSource` 'requester' can they be changed. */
  function proposeApprovers(request) {
    if (hasOneMember(request.enterpriseId)) return { approverSource: 'onlyMember', approvers: [] };
    const ruleApprovers = listRuleApprovers(request);
    if (ruleApprovers.length > 0) return { approverSource: 'rule', approvers: ruleApprovers };
    const approvers = listLastApprovers(request, request.type);
    return {
      approverSource: 'requester',
      approvers: approvers.length > 0 ? approvers : listLastApprovers(request, null),
    };
  }

  /** Returns the chain of a request being submitted. A rule takes precedence over its `approverIds`. */
  function resolveApproverIds(request) {
    const ruleApprovers = listRuleApprovers(request);
    if (ruleApprovers.length > 0) return ruleApprovers.map((approver) => approver.userId);
    assertEligibleApprovers(request, request.approverIds, 'approverIds');
    if (hasOneMember(request.enterpriseId)) return [request.requesterId];
    if (request.approverIds.length === 0) throw new FieldError('approverIds', 'approverRequired');
    return request.approverIds;
  }

  function listRules(user, enterpriseId) {
    services.members.requireMember(user, enterpriseId);
    return { items: REQUEST_TYPES.map((type) => getRule(enterpriseId, type)), next: null };
  }

  function saveRule(user, enterpriseId, type, steps) {
    services.members.requireAdmin(user, enterpriseId);
    const userIds = steps.filter((step) => step.kind === 'member').map((step) => step.userId);
    services.members.assertActiveMembers(enterpriseId, userIds, 'steps');
    store.replaceSteps(enterpriseId, type, steps);
    services.enterprises.publishEnterpriseUpdate(enterpriseId);
    return getRule(enterpriseId, type);
  }

  return {
    hasRules: store.hasRules,
    listEligibleApprovers,
    assertEligibleApprovers,
    listSuggestedApprovers,
    proposeApprovers,
    resolveApproverIds,
    listRules,
    saveRule,
  };
}
