import { isStepReassignable } from '@daybench/rules/requests/requestActions';
import { ConflictError, FieldError } from '../platform/errors.js';
import { createApprovalStore } from './approvalStore.js';

/** Moves a waiting step to another approver, singly or in the hand-over of a leaver's work. */
export function createReassignmentService({ database, hooks, services }) {
  const store = createApprovalStore(database);

  hooks.on('handover.list', ({ enterpriseId, userId }) =>
    store.listWaitingRequests(enterpriseId, userId).map(({ id, requesterName }) => ({
      kind: 'request',
      id,
      title: requesterName,
      path: `/requests/${id}`,
    })),
  );

  hooks.on('handover.transfer', (transfer) => {
    if (transfer.kind === 'request') transferWaitingSteps(transfer);
  });

  function reassignStep(user, requestId, { step: order, approverId, comment }) {
    const request = services.requestViews.requireRequest(user, requestId);
    services.members.requireAdmin(user, request.enterpriseId);
    const step = request.steps[order - 1];
    if (!step) throw new FieldError('step', 'unknownStep');
    if (!isStepReassignable(request, step) || step.approverId === approverId) throw new ConflictError();
    services.approverRules.assertEligibleApprovers(request, [approverId], 'approverId');

    store.updateApprover({ requestId, order, approverId });
    store.updateProgress(request);
    services.requestEvents.appendLogEntry(user, requestId, {
      kind: 'reassigned',
      fromUserId: step.approverId,
      toUserId: approverId,
      comment,
    });
    if (order === request.currentStep) {
      services.requestEvents.sendNotification(user, request, { kind: 'pending', recipientIds: [approverId] });
    }
    const reassignedRequest = services.requestEvents.publishChange(user, requestId, [step.approverId]);
    services.requestChats.syncMembers(reassignedRequest);
    return reassignedRequest;
  }

  function transferWaitingSteps({ user, fromUserId, toUserId, id, reason }) {
    const request = services.requestViews.requireRequest(user, id);
    services.approverRules.assertEligibleApprovers(request, [toUserId], 'toUserId');
    for (const step of request.steps) {
      if (step.approverId === fromUserId && step.decision === 'waiting')
        reassignStep(user, id, { step: step.order, approverId: toUserId, comment: reason });
    }
  }

  return { reassignStep };
}
