export function canDecideRequest(request, userId) {
  return request.status === 'pending' && request.steps[request.currentStep - 1].approverId === userId;
}

export function canWithdrawRequest(request, userId) {
  return request.status === 'pending' && request.currentStep === 1 && request.requesterId === userId;
}
