const VOIDABLE_TYPES = ['leave', 'overtime'];
const COPYABLE_STATUSES = ['rejected', 'withdrawn', 'voided'];

/** The requester and the approvers. */
export function listPartyIds(request) {
  return [...new Set([request.requesterId, ...request.steps.map((step) => step.approverId)])];
}

export function canDecideRequest(request, userId) {
  return request.status === 'pending' && request.steps[request.currentStep - 1].approverId === userId;
}

export function canWithdrawRequest(request, userId) {
  return request.status === 'pending' && request.currentStep === 1 && request.requesterId === userId;
}

export function canCopyRequest(request, userId) {
  return COPYABLE_STATUSES.includes(request.status) && request.requesterId === userId;
}

export function isStepReassignable(request, step) {
  return request.status === 'pending' && step.decision === 'waiting';
}

export function isVoidable(request) {
  return request.status === 'approved' && VOIDABLE_TYPES.includes(request.type);
}

export function isReimbursable(request) {
  return request.status === 'approved' && request.type === 'expense' && !request.reimbursedAt;
}
