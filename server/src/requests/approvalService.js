import { canDecideRequest, canWithdrawRequest, isVoidable } from '@daybench/rules/requests/requestActions';
import { toIso } from '@daybench/rules/time';
import { ConflictError, ForbiddenError } from '../platform/errors.js';
import { createApprovalStore } from './approvalStore.js';

function assertCanDecide(user, request, expectedStep = request.currentStep) {
  if (request.status !== 'pending' || expectedStep !== request.currentStep) throw new ConflictError();
  if (canDecideRequest(request, user.id)) return;
  const hasDecided = request.steps.some((step) => step.approverId === user.id && step.decision !== 'waiting');
  throw hasDecided ? new ConflictError() : new ForbiddenError('notCurrentApprover');
}

/** The status changes of a request, from its submission on. */
export function createApprovalService({ database, clock, hooks, services }) {
  const store = createApprovalStore(database);

  /** Notifies whoever the new status concerns, and returns the request. */
  function publishStatus(user, requestId) {
    const request = services.requestEvents.publishChange(user, requestId);
    const concernsApprover = request.status === 'pending' || request.status === 'withdrawn';
    const recipientId = concernsApprover
      ? request.steps[request.currentStep - 1].approverId
      : request.requesterId;
    services.requestEvents.sendNotification(user, request, {
      kind: request.status,
      recipientIds: [recipientId],
    });
    return request;
  }

  function startApproval(user, draft) {
    store.saveSubmission(draft, services.approverRules.resolveApproverIds(draft), toIso(clock.now()));
    return publishStatus(user, draft.id);
  }

  /** `decision` is 'approved' or 'rejected'. With `expectedStep`, any other current step is a conflict. */
  function decideRequest(user, requestId, decision, comment, expectedStep) {
    const request = services.requestViews.requireRequest(user, requestId);
    assertCanDecide(user, request, expectedStep);

    const { currentStep } = request;
    const at = toIso(clock.now());
    store.saveDecision({ requestId, order: currentStep, decision, comment: comment || null, at });
    if (decision === 'approved' && currentStep < request.steps.length) {
      store.updateProgress({ ...request, currentStep: currentStep + 1 });
    } else {
      store.updateProgress({ ...request, status: decision, decidedAt: at });
      if (decision === 'approved') hooks.emit('request.approved', { user, request });
    }
    return publishStatus(user, requestId);
  }

  function withdrawRequest(user, requestId) {
    const request = services.requestViews.requireRequest(user, requestId);
    if (request.requesterId !== user.id) throw new ForbiddenError();
    if (!canWithdrawRequest(request, user.id)) throw new ConflictError('withdrawalClosed');
    store.updateProgress({ ...request, status: 'withdrawn' });
    services.requestEvents.appendLogEntry(user, requestId, { kind: 'withdrawn' });
    return publishStatus(user, requestId);
  }

  function voidRequest(user, requestId, comment) {
    const request = services.requestViews.requireRequest(user, requestId);
    services.members.requireAdmin(user, request.enterpriseId);
    if (!isVoidable(request)) throw new ConflictError('notVoidable');
    store.updateProgress({ ...request, status: 'voided' });
    services.requestEvents.appendLogEntry(user, requestId, { kind: 'voided', comment });
    return publishStatus(user, requestId);
  }

  return {
    startApproval,
    decideRequest,
    withdrawRequest,
    voidRequest,
    countPendingApprovals: store.countPendingApprovals,
  };
}
