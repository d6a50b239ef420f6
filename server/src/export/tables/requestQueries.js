import { defineTable, selectName } from './defineTable.js';

export const SUBMITTED = "page.status <> 'draft'";

export const REQUEST_TABLES = [
  defineTable(
    'requests',
    'requests',
    {
      requester: selectName('requester_id'),
      type: ['type', 'code', 'requestTypes'],
      category: [
        "iif(type = 'expense', NULL, subtype)",
        'code',
        'leaveTypes',
        'overtimeTypes',
        'punch.kinds',
      ],
      start: ['start_at', 'instant'],
      end: ['end_at', 'instant'],
      reason: 'reason',
      amount: ['amount_cents', 'money'],
      currency: 'currency',
      status: ['status', 'code', 'requests.statuses'],
      approvedBy: `(SELECT group_concat(${selectName('approver_id')}, ', ' ORDER BY step_order) FROM approval_steps
        WHERE request_id = page.id AND decision = 'approved')`,
      submittedAt: ['submitted_at', 'instant'],
      decidedAt: ['decided_at', 'instant'],
      reimbursedAt: ['reimbursed_at', 'instant'],
      memberId: 'requester_id',
      requestId: 'id',
    },
    `WHERE ${SUBMITTED}`,
  ),
  defineTable(
    'approvalSteps',
    'requests',
    {
      requestId: 'id',
      step: 'step_order',
      approver: selectName('approver_id'),
      status: ["nullif(decision, 'waiting')", 'code', 'requests.statuses'],
      comment: 'comment',
      decidedAt: ['at', 'instant'],
    },
    'CROSS JOIN approval_steps ON request_id = page.id',
  ),
  defineTable(
    'requestLog',
    'requests',
    {
      requestId: 'page.id',
      at: ['at', 'instant'],
      actor: selectName('actor_id'),
      action: ['kind', 'code', 'requests.statuses'],
      previousApprover: selectName('from_user_id'),
      approver: selectName('to_user_id'),
      comment: 'comment',
    },
    'CROSS JOIN request_log ON request_id = page.id',
  ),
  defineTable(
    'expenseItems',
    'requests',
    {
      requestId: 'page.id',
      requester: selectName('requester_id'),
      category: ["value ->> 'category'", 'code', 'expenses.categories'],
      description: "value ->> 'description'",
      amount: ["value ->> 'amountCents'", 'money'],
      currency: 'currency',
      status: ['status', 'code', 'requests.statuses'],
    },
    `CROSS JOIN json_each(items) WHERE page.type = 'expense' AND ${SUBMITTED}`,
  ),
  defineTable(
    'approverRules',
    'enterprises',
    {
      type: ['type', 'code', 'requestTypes'],
      step: 'step_order',
      role: ["iif(user_id IS NULL, 'departmentHead', 'member')", 'code', 'audit', 'roles'],
      approver: selectName('user_id'),
    },
    'CROSS JOIN approver_rule_steps ON enterprise_id = page.id',
  ),
  defineTable('allowances', 'leave_allowances', {
    member: selectName('user_id'),
    category: ['subtype', 'code', 'leaveTypes'],
    year: 'first_year',
    days: ['days', 'number'],
  }),
  defineTable('adjustments', 'leave_adjustments', {
    member: selectName('user_id'),
    category: ['subtype', 'code', 'leaveTypes'],
    year: 'year',
    days: ['days', 'number'],
    reason: 'reason',
    actor: selectName('actor_id'),
    at: ['at', 'instant'],
  }),
];
