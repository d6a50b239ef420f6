import { registerAllowanceRoutes } from './allowanceRoutes.js';
import { createAllowanceService } from './allowanceService.js';
import { registerApprovalRoutes } from './approvalRoutes.js';
import { createApprovalService } from './approvalService.js';
import { createApproverRuleService } from './approverRuleService.js';
import { createCorrectionService } from './correctionService.js';
import { createExpenseService } from './expenseService.js';
import { createLeaveService } from './leaveService.js';
import { createOvertimeService } from './overtimeService.js';
import { createReassignmentService } from './reassignmentService.js';
import { createRequestChatService } from './requestChatService.js';
import { createRequestEventService } from './requestEventService.js';
import { registerRequestRoutes } from './requestRoutes.js';
import { createRequestService } from './requestService.js';
import { createRequestViewService } from './requestViewService.js';

export function registerRequestArea(context) {
  const { api, services } = context;
  services.requests = createRequestService(context);
  services.requestViews = createRequestViewService(context);
  services.requestEvents = createRequestEventService(context);
  services.requestChats = createRequestChatService(context);
  services.approvals = createApprovalService(context);
  services.approverRules = createApproverRuleService(context);
  services.reassignments = createReassignmentService(context);
  services.leave = createLeaveService(context);
  services.allowances = createAllowanceService(context);
  services.overtime = createOvertimeService(context);
  services.expenses = createExpenseService(context);
  services.corrections = createCorrectionService(context);
  registerRequestRoutes(api, services);
  registerApprovalRoutes(api, services);
  registerAllowanceRoutes(api, services);
}
