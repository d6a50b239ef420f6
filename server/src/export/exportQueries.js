// The SQL of exportStore.js. It names every exported column, so a new column stays private until it is added
// here. Admins may not see chats, events, meetings, drafts, or the position of a punch that is not a field punch.

const selectName = (idColumn, table = 'users') =>
  `(SELECT name FROM ${table} WHERE ${table}.id = ${idColumn})`;
const SUBMITTED = "page.status <> 'draft'";

/** A column is `name: expression` for text, or `name: [expression, type, ...keyPrefixes]` (see csvFormat.js). */
function defineTable(name, source, columnsByName, clauses = '') {
  const columns = Object.entries(columnsByName).map(([columnName, definition]) => {
    const [expression, type = 'text', ...keyPrefixes] = [definition].flat();
    return { name: columnName, expression, type, keyPrefixes };
  });
  const expressions = columns.map(({ expression }) => expression).join(', ');
  return { name, source, columns, sql: `SELECT ${expressions} FROM page ${clauses}` };
}

export const EXPORT_TABLES = [
  defineTable(
    'members',
    'memberships',
    {
      name: 'name',
      email: "iif(status = 'active', email, NULL)",
      phone: "iif(status = 'active', phone, NULL)",
      department: selectName('department_id', 'departments'),
      jobTitle: 'title',
      role: ['role', 'code', 'roles'],
      joinedAt: ['joined_at', 'instant'],
      leftAt: ['left_at', 'instant'],
      memberId: 'user_id',
    },
    'JOIN users ON users.id = user_id',
  ),
  defineTable('departments', 'departments', {
    name: 'name',
    parent: selectName('page.parent_id', 'departments'),
    head: selectName('head_id'),
  }),
  defineTable(
    'teams',
    'teams',
    { name: 'name', member: selectName('user_id') },
    'LEFT JOIN team_members ON team_id = page.id',
  ),
  defineTable('externalContacts', 'external_contacts', {
    name: 'name',
    company: 'company',
    phone: 'phone',
    note: 'note',
  }),
  defineTable('calendar', 'calendar_days', { date: 'date', isWorking: ['is_working', 'boolean'] }),
  defineTable('punches', 'punches', {
    member: selectName('user_id'),
    workDay: 'work_day',
    at: ['at', 'instant'],
    type: ['kind', 'code', 'punch.kinds'],
    isField: ['is_field', 'boolean'],
    latitude: ['iif(is_field, lat, NULL)', 'number'],
    longitude: ['iif(is_field, lng, NULL)', 'number'],
    note: 'note',
    memberId: 'user_id',
    requestId: 'request_id',
  }),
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
  defineTable('tasks', 'tasks', {
    title: 'title',
    description: 'description',
    checklist: `(SELECT group_concat(iif(value ->> 'isDone', '[x] ', '[ ] ') || (value ->> 'text'), char(10))
      FROM json_each(checklist))`,
    actor: selectName('creator_id'),
    assignee: selectName('assignee_id'),
    status: ['status', 'code', 'tasks.statuses'],
    due: ['due', 'instant'],
    createdAt: ['created_at', 'instant'],
    end: ['completed_at', 'instant'],
    taskId: 'id',
  }),
  defineTable(
    'taskComments',
    'tasks',
    {
      taskId: 'page.id',
      title: 'title',
      actor: selectName('actor_id'),
      at: ['at', 'instant'],
      comment: 'comment',
    },
    'CROSS JOIN task_activity ON task_id = page.id WHERE comment IS NOT NULL',
  ),
  defineTable('tickets', 'tickets', {
    ticket: 'number',
    device: 'device',
    description: 'problem',
    address: 'address',
    requester: selectName('requester_id'),
    assignee: selectName('agent_id'),
    status: ['status', 'code', 'tickets.statuses'],
    payment: ['payment_status', 'code', 'tickets.paymentStatuses'],
    amount: ['quote_cents', 'money'],
    currency: 'currency',
    createdAt: ['created_at', 'instant'],
    end: ['ended_at', 'instant'],
  }),
  defineTable(
    'ticketLog',
    'tickets',
    {
      ticket: 'number',
      at: ['at', 'instant'],
      actor: selectName('actor_id'),
      action: ['json_array(event, json(event_values))', 'ticketEvent'],
      comment: 'comment',
    },
    'CROSS JOIN ticket_log ON ticket_id = page.id',
  ),
  defineTable(
    'statement',
    'ledger_transactions',
    {
      at: ['at', 'instant'],
      type: ["iif(kind = 'transfer' AND amount_cents < 0, 'repayment', kind)", 'code', 'ledger.kinds'],
      ticket: '(SELECT number FROM tickets WHERE tickets.id = ticket_id)',
      reference: 'reference',
      amount: ['amount_cents', 'money'],
      balance: ['balance_cents', 'money'],
      currency: 'currency',
    },
    "LEFT JOIN ledger_entries ON account = 'customer' AND owner_id = enterprise_id AND transaction_id = page.id",
  ),
  defineTable('devices', 'devices', {
    name: 'name',
    hostname: 'hostname',
    type: ['type', 'code', 'devices.types'],
    member: selectName('owner_id'),
    purchaseDate: 'purchase_date',
    warrantyEnd: 'warranty_end_date',
  }),
  defineTable('alerts', 'alerts', {
    at: ['at', 'instant'],
    device: 'device',
    level: ['level', 'code', 'alerts.levels'],
    description: 'text',
    end: ['resolved_at', 'instant'],
  }),
  defineTable('subscriptions', 'subscription_requests', {
    app: 'app_id',
    requester: selectName('requester_id'),
    reason: 'reason',
    status: ['status', 'code', 'requests.statuses'],
    approver: selectName('decided_by'),
    decidedAt: ['decided_at', 'instant'],
    end: ['ended_at', 'instant'],
  }),
  defineTable('auditLog', 'audit_log', {
    at: ['at', 'instant'],
    actor: selectName('actor_id'),
    action: ['action', 'code', 'audit.actions'],
    subject: 'subject',
    description: ['details', 'auditDetails'],
  }),
];

/** Selects a file's id, size, path prefix and name, for the records created from :start to :end. */
function defineAttachmentQuery({
  source,
  recordType,
  recordId = 'page.id',
  pathPrefix = "page.id || '/'",
  join = '',
  condition = 'TRUE',
}) {
  const sql = `
    SELECT files.id, files.size, ${pathPrefix} || (position + 1), files.name FROM page ${join}
    CROSS JOIN file_links ON record_type = '${recordType}' AND record_id = ${recordId}
    CROSS JOIN files ON files.id = file_id
    WHERE page.created_at >= :start AND page.created_at < :end AND ${condition}`;
  return { source, sql };
}

export const ATTACHMENT_QUERIES = [
  { source: 'requests', recordType: 'request', condition: SUBMITTED },
  { source: 'tasks', recordType: 'task' },
  { source: 'tickets', recordType: 'ticket', pathPrefix: "number || '/'" },
  {
    source: 'tickets',
    recordType: 'ticketLog',
    recordId: "page.id || '/' || sequence",
    pathPrefix: "number || '/' || sequence || '.'",
    join: 'CROSS JOIN ticket_log ON ticket_id = page.id',
  },
].map(defineAttachmentQuery);
