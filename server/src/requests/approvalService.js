import { canDecideRequest, canWithdrawRequest } from '@daybench/rules/requests/requestActions';
import { toIso } from '@daybench/rules/time';
import { ConflictError, FieldError, ForbiddenError } from '../platform/errors.js';
import { createRequestStore } from './requestStore.js';

/** The approval chain of a request: its steps, the decisions, and who is told. */
export function createApprovalService({ database, clock, realtime, services }) {
  const store = createRequestStore(database);

  function resolveApproverIds(user, enterpriseId, approverIds) {
    services.members.assertActiveMembers(enterpriseId, approverIds, 'approverIds');
    if (services.members.countMembers(enterpriseId) === 1) return [user.id];
    if (approverIds.includes(user.id)) throw new FieldError('approverIds', 'selfApproval');
    if (approverIds.length === 0) throw new FieldError('approverIds', 'approverRequired');
    return approverIds;
  }

  /** Notifies whoever the new status concerns, refreshes all viewers, and returns the request. */
  function publishChange(user, requestId) {
    const request = services.requests.viewRequest(user, requestId);
    const { enterpriseId, requesterId, status, steps } = request;
    const isDecided = status === 'approved' || status === 'rejected';
    const recipientId = isDecided ? requesterId : steps[request.currentStep - 1].approverId;
    if (recipientId !== user.id) {
      services.notifications.notifyUsers({
        userIds: [recipientId],
        enterpriseId,
        type: `request.${status}`,
        values: { requester: request.requesterName, actor: user.name, type: `requestTypes.${request.type}` },
        path: `/requests/${requestId}`,
        mailCategory: 'approvals',
      });
    }
    const viewerIds = [
      requesterId,
      ...steps.map((step) => step.approverId),
      ...services.members.listAdminIds(enterpriseId),
    ];
    realtime.publishEvent(
      viewerIds.filter((userId) => services.members.findMember(enterpriseId, userId)),
      'request.updated',
      { id: requestId, enterpriseId },
    );
    return request;
  }

  function startApproval(user, request, approverIds) {
    store.insertSteps(request.id, resolveApproverIds(user, request.enterpriseId, approverIds));
    store.updateProgress({ id: request.id, status: 'pending', currentStep: 1 });
    return publishChange(user, request.id);
  }

  function decideRequest(user, requestId, decision, comment) {
    const request = services.requests.viewRequest(user, requestId);
    const hasDecided = request.steps.some(
      (step) => step.approverId === user.id && step.decision !== 'waiting',
    );
    if (request.status !== 'pending' || hasDecided) throw new ConflictError();
    if (!canDecideRequest(request, user.id)) throw new ForbiddenError('notCurrentApprover');

    const { currentStep } = request;
    store.saveDecision({
      requestId,
      order: currentStep,
      decision,
      comment: comment || null,
      at: toIso(clock.now()),
    });
    if (decision === 'approved' && currentStep < request.steps.length) {
      store.updateProgress({ id: requestId, status: 'pending', currentStep: currentStep + 1 });
    } else {
      store.updateProgress({ id: requestId, status: decision, currentStep });
    }
    return publishChange(user, requestId);
  }

  function withdrawRequest(user, requestId) {
    const request = services.requests.viewRequest(user, requestId);
    if (request.requesterId !== user.id) throw new ForbiddenError();
    if (!canWithdrawRequest(request, user.id)) throw new ConflictError('withdrawalClosed');
    store.updateProgress({ id: requestId, status: 'withdrawn', currentStep: request.currentStep });
    return publishChange(user, requestId);
  }

  return {
    startApproval,
    decideRequest,
    withdrawRequest,
    countPendingApprovals: store.countPendingApprovals,
  };
}
