const FIRM = '/enterprises/:enterpriseId';
const MEMBER = `${FIRM}/members/:userId`;
const HOURS = ['hours', 'break', 'weekdays'];

/**
 * Each row is `[route, action, subjectType, detailNames]`. A call is logged when its user is an admin of the
 * enterprise. The subject types are in auditStore.js, and the details in auditDetails.js.
 */
export const AUDITED_ROUTES = [
  [`PATCH ${FIRM}`, 'enterpriseUpdated', null, ['name', 'industry', 'geofence', ...HOURS]],
  [`DELETE ${FIRM}`, 'enterpriseClosed'],
  [`POST ${FIRM}/invite-code`, 'inviteCodeReplaced'],
  [`DELETE ${FIRM}/invite-code`, 'inviteCodeDisabled'],

  [`PATCH ${MEMBER}`, 'memberUpdated', 'member', ['role', 'title', 'department']],
  [`DELETE ${MEMBER}`, 'memberRemoved', 'member'],
  [`POST ${MEMBER}/readmit`, 'memberReadmitted', 'member'],
  [`POST ${MEMBER}/handover`, 'workHandedOver', 'member', ['assignee', 'reason']],
  [`POST ${FIRM}/members/import`, 'staffImported'],
  [`POST ${FIRM}/invitations`, 'invitationSent', 'invitation'],
  ['POST /invitations/:invitationId/resend', 'invitationSent', 'invitation'],
  ['DELETE /invitations/:invitationId', 'invitationRevoked', 'invitation'],

  [`POST ${FIRM}/departments`, 'departmentCreated', 'department', ['head']],
  ['PATCH /departments/:departmentId', 'departmentUpdated', 'department', ['name', 'head']],
  ['DELETE /departments/:departmentId', 'departmentDeleted', 'department'],
  ['POST /departments/:departmentId/members', 'membersMoved', 'department', ['people']],
  [`POST ${FIRM}/teams`, 'teamCreated', 'team', ['people']],
  ['PATCH /teams/:teamId', 'teamUpdated', 'team', ['name', 'people']],
  ['DELETE /teams/:teamId', 'teamDeleted', 'team'],
  [`POST ${FIRM}/external-contacts`, 'contactCreated', 'contact'],
  ['PATCH /external-contacts/:contactId', 'contactUpdated', 'contact', ['name']],
  ['DELETE /external-contacts/:contactId', 'contactDeleted', 'contact'],

  [`PUT ${FIRM}/calendar/:date`, 'calendarDaySet', null, ['date', 'working']],
  [`DELETE ${FIRM}/calendar/:date`, 'calendarDayReset', null, ['date']],
  [`POST ${FIRM}/shifts`, 'shiftCreated', 'shift', [...HOURS, 'people']],
  ['PUT /shifts/:shiftId', 'shiftUpdated', 'shift', ['name', ...HOURS, 'people']],
  ['DELETE /shifts/:shiftId', 'shiftDeleted', 'shift'],
  [`PUT ${FIRM}/exempt-members`, 'exemptionsUpdated', null, ['people']],

  [`PUT ${FIRM}/approver-rules/:type`, 'approversUpdated', null, ['requestType', 'approvers']],
  [`PUT ${FIRM}/allowances`, 'allowanceSet', 'member', ['allowance']],
  [`POST ${FIRM}/allowances/:userId/adjustments`, 'allowanceAdjusted', 'member', ['allowance', 'reason']],
  ['POST /requests/:requestId/reassign', 'stepReassigned', 'request', ['assignee', 'reason']],
  ['POST /requests/:requestId/void', 'requestVoided', 'request', ['reason']],
  ['POST /requests/:requestId/reimburse', 'expenseReimbursed', 'request'],
  ['DELETE /tasks/:taskId', 'taskDeleted', 'task'],

  ['POST /subscription-requests/:requestId/approve', 'subscriptionApproved', 'subscription', ['reason']],
  ['POST /subscription-requests/:requestId/reject', 'subscriptionRejected', 'subscription', ['reason']],
  ['POST /subscription-requests/:requestId/end', 'subscriptionEnded', 'subscription'],

  [`POST ${FIRM}/devices`, 'deviceCreated', 'device'],
  ['PUT /devices/:deviceId', 'deviceUpdated', 'device', ['name']],
  ['DELETE /devices/:deviceId', 'deviceDeleted', 'device'],
  [`PATCH ${FIRM}/monitoring`, 'monitoringUpdated', null, ['providerAccess']],
  [`POST ${FIRM}/alert-token`, 'alertTokenCreated'],
  [`DELETE ${FIRM}/alert-token`, 'alertTokenRevoked'],

  ['PATCH /provider', 'providerUpdated', 'provider', ['defaultCreditLimit', 'paymentInstructions']],
  [`POST ${FIRM}/account/transfers`, 'transferRecorded', 'customer', ['amount', 'reference']],
  [`PUT ${FIRM}/account/credit-limit`, 'creditLimitSet', 'customer', ['creditLimit']],
  ['POST /tickets/:ticketId/assign', 'ticketAssigned', 'ticket', ['assignee']],
  ['POST /tickets/:ticketId/rework', 'reworkOrdered', 'ticket'],
  ['POST /tickets/:ticketId/offer-split', 'splitOffered', 'ticket', ['amount']],
  ['POST /tickets/:ticketId/cancel', 'ticketCancelled', 'ticket', ['reason']],
];
