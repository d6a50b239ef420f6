import { createApprovalService } from './approvalService.js';
import { createLeaveService } from './leaveService.js';
import { registerRequestRoutes } from './requestRoutes.js';
import { createRequestService } from './requestService.js';

export function registerRequestArea(context) {
  context.services.leave = createLeaveService(context);
  context.services.requests = createRequestService(context);
  context.services.approvals = createApprovalService(context);
  registerRequestRoutes(context.api, context.services);
}
