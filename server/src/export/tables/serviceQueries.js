import { defineTable, selectName } from './defineTable.js';

const TICKET_COLUMNS = {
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
  type: ['mode', 'code'],
  visit: ['visit_start', 'instant'],
  rating: 'rating',
};

const LOG_COLUMNS = {
  ticket: 'number',
  at: ['at', 'instant'],
  actor: selectName('actor_id'),
  action: ['json_array(event, json(event_values))', 'ticketEvent'],
  comment: 'comment',
};
const JOIN_LOG = 'CROSS JOIN ticket_log ON ticket_id = page.id';

const STATEMENT_COLUMNS = {
  at: ['at', 'instant'],
  type: ["iif(kind = 'transfer' AND amount_cents < 0, 'repayment', kind)", 'code', 'ledger.kinds'],
  ticket: '(SELECT number FROM tickets WHERE tickets.id = ticket_id)',
  reference: 'reference',
  amount: ['amount_cents', 'money'],
  balance: ['balance_cents', 'money'],
  currency: 'currency',
};
const JOIN_ENTRIES =
  "LEFT JOIN ledger_entries ON account = 'customer' AND owner_id = enterprise_id AND transaction_id = page.id";

export const SERVICE_TABLES = [
  defineTable('tickets', 'tickets', TICKET_COLUMNS),
  defineTable('ticketLog', 'tickets', LOG_COLUMNS, JOIN_LOG),
  defineTable('statement', 'ledger_transactions', STATEMENT_COLUMNS, JOIN_ENTRIES),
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
    repeatCount: 'repeat_count',
  }),
];

function defineCustomerTable(name, source, columnsByName, clauses) {
  const customer = selectName('page.enterprise_id', 'enterprises');
  return { ...defineTable(name, source, { customer, ...columnsByName }, clauses), spansEnterprises: true };
}

/** For the provider alone, whose admins see every customer's tickets and account. */
export const PROVIDER_TABLES = [
  defineTable(
    'providerSettings',
    'enterprises',
    {
      defaultCreditLimit: ['default_credit_limit_cents', 'money'],
      paymentInstructions: 'payment_instructions',
    },
    'CROSS JOIN provider_settings ON enterprise_id = page.id',
  ),
  defineTable(
    'staffedHours',
    'enterprises',
    { weekdays: ["value -> 'weekdays'", 'weekdays'], start: "value ->> 'start'", end: "value ->> 'end'" },
    'CROSS JOIN provider_settings ON enterprise_id = page.id CROSS JOIN json_each(staffed_hours)',
  ),
  defineCustomerTable('customerTickets', 'tickets', TICKET_COLUMNS),
  defineCustomerTable('customerTicketLog', 'tickets', LOG_COLUMNS, JOIN_LOG),
  defineCustomerTable('customerStatements', 'ledger_transactions', STATEMENT_COLUMNS, JOIN_ENTRIES),
  defineCustomerTable('customerCreditLimits', 'credit_limits', { ownCreditLimit: ['limit_cents', 'money'] }),
];
