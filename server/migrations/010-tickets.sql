CREATE TABLE provider_settings (
  enterprise_id TEXT PRIMARY KEY REFERENCES enterprises,
  default_credit_limit_cents INTEGER NOT NULL,
  payment_instructions TEXT NOT NULL,
  staffed_hours TEXT NOT NULL -- JSON [{ weekdays, start, end }], in the provider's time zone
) STRICT, WITHOUT ROWID;

-- A customer without a row has the provider's default limit.
CREATE TABLE credit_limits (
  enterprise_id TEXT PRIMARY KEY REFERENCES enterprises,
  limit_cents INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE tickets (
  number INTEGER PRIMARY KEY, -- the rowid, so every index below is also ordered by age
  id TEXT NOT NULL UNIQUE,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  requester_id TEXT NOT NULL REFERENCES users,
  agent_id TEXT REFERENCES users,
  station_id TEXT,
  device_id TEXT,
  device TEXT NOT NULL,
  device_key TEXT NOT NULL, -- `device`, normalised as the device register does
  mode TEXT NOT NULL CHECK (mode IN ('remote', 'onsite')),
  status TEXT NOT NULL DEFAULT 'open',
  payment_status TEXT NOT NULL DEFAULT 'unpaid',
  quote_cents INTEGER,
  currency TEXT,
  split_refund_cents INTEGER, -- the refund that is on offer, or that was accepted
  rating INTEGER,
  visit_start TEXT,
  visit_end TEXT,
  created_at TEXT NOT NULL,
  quoted_at TEXT, -- the first quote
  paid_at TEXT,
  refundable_at TEXT, -- from when the customer may cancel a paid ticket
  release_at TEXT, -- set only in awaiting_confirm
  ended_at TEXT, -- set only in closed and cancelled
  address TEXT,
  problem TEXT NOT NULL
) STRICT;
CREATE INDEX tickets_by_enterprise ON tickets (enterprise_id);
CREATE INDEX tickets_by_requester ON tickets (enterprise_id, requester_id);
CREATE INDEX tickets_by_agent ON tickets (agent_id);
CREATE INDEX tickets_by_device_id ON tickets (device_id) WHERE device_id IS NOT NULL;
CREATE INDEX tickets_by_device_key ON tickets (enterprise_id, device_key);
CREATE INDEX tickets_by_creation_time ON tickets (enterprise_id, created_at);
CREATE INDEX tickets_by_quote_time ON tickets (quoted_at) WHERE quoted_at IS NOT NULL;
CREATE INDEX tickets_by_closing_time ON tickets (ended_at) WHERE status = 'closed';
CREATE INDEX active_tickets_by_enterprise ON tickets (enterprise_id) WHERE ended_at IS NULL;
CREATE INDEX active_tickets_by_agent ON tickets (agent_id) WHERE ended_at IS NULL;
CREATE INDEX active_tickets_by_status ON tickets (status, agent_id) WHERE ended_at IS NULL;
CREATE INDEX waiting_tickets ON tickets (number, agent_id) WHERE status IN ('quoted', 'awaiting_confirm');
CREATE INDEX disputed_tickets ON tickets (number, agent_id) WHERE status = 'disputed';
CREATE INDEX visits_by_requester ON tickets (requester_id, visit_end) WHERE visit_end IS NOT NULL;
CREATE INDEX visits_by_agent ON tickets (agent_id, visit_end) WHERE visit_end IS NOT NULL;

-- The rowid is the ticket's number.
CREATE VIRTUAL TABLE ticket_search USING fts5(text, content = '', tokenize = 'unicode61');

-- Who is in a ticket's chat or remote session.
CREATE TABLE ticket_participants (
  ticket_id TEXT NOT NULL REFERENCES tickets (id),
  user_id TEXT NOT NULL REFERENCES users,
  PRIMARY KEY (ticket_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX ticket_participants_by_user ON ticket_participants (user_id);

CREATE TABLE ticket_log (
  ticket_id TEXT NOT NULL REFERENCES tickets (id),
  sequence INTEGER NOT NULL,
  at TEXT NOT NULL,
  actor_id TEXT REFERENCES users, -- NULL for the server itself
  side TEXT CHECK (side IN ('customer', 'provider')),
  event TEXT NOT NULL,
  event_values TEXT NOT NULL,
  comment TEXT,
  PRIMARY KEY (ticket_id, sequence)
) STRICT, WITHOUT ROWID;

CREATE TABLE ledger_transactions (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('hold', 'release', 'refund', 'split', 'transfer')),
  enterprise_id TEXT NOT NULL REFERENCES enterprises, -- the customer
  ticket_id TEXT REFERENCES tickets (id),
  currency TEXT NOT NULL,
  reference TEXT,
  actor_id TEXT REFERENCES users,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX ledger_transactions_by_enterprise ON ledger_transactions (enterprise_id);
CREATE UNIQUE INDEX one_hold_per_ticket ON ledger_transactions (ticket_id) WHERE kind = 'hold';
CREATE UNIQUE INDEX one_settlement_per_ticket ON ledger_transactions (ticket_id)
  WHERE kind IN ('release', 'refund', 'split');

-- The entries of a transaction sum to zero. A customer owns a `customer` and a `hold` account.
-- The provider owns `provider` (its earnings) and `bank` (the counterpart of recorded transfers).
CREATE TABLE ledger_entries (
  account TEXT NOT NULL CHECK (account IN ('customer', 'hold', 'provider', 'bank')),
  owner_id TEXT NOT NULL REFERENCES enterprises,
  transaction_id INTEGER NOT NULL REFERENCES ledger_transactions,
  amount_cents INTEGER NOT NULL,
  balance_cents INTEGER NOT NULL CHECK (account <> 'hold' OR balance_cents >= 0), -- after this entry
  PRIMARY KEY (account, owner_id, transaction_id)
) STRICT, WITHOUT ROWID;

-- The log and the ledger are append-only. INSERT OR REPLACE fires no DELETE trigger, so it has its own.
CREATE TRIGGER ticket_log_no_update BEFORE UPDATE ON ticket_log
BEGIN SELECT RAISE(ABORT, 'ticket_log is append-only'); END;
CREATE TRIGGER ticket_log_no_delete BEFORE DELETE ON ticket_log
BEGIN SELECT RAISE(ABORT, 'ticket_log is append-only'); END;
CREATE TRIGGER ticket_log_no_replace BEFORE INSERT ON ticket_log
WHEN EXISTS (SELECT 1 FROM ticket_log WHERE ticket_id = new.ticket_id AND sequence >= new.sequence)
BEGIN SELECT RAISE(ABORT, 'ticket_log is append-only'); END;

CREATE TRIGGER ledger_transactions_no_update BEFORE UPDATE ON ledger_transactions
BEGIN SELECT RAISE(ABORT, 'ledger_transactions is append-only'); END;
CREATE TRIGGER ledger_transactions_no_delete BEFORE DELETE ON ledger_transactions
BEGIN SELECT RAISE(ABORT, 'ledger_transactions is append-only'); END;
CREATE TRIGGER ledger_transactions_no_replace BEFORE INSERT ON ledger_transactions
WHEN EXISTS (SELECT 1 FROM ledger_transactions WHERE id >= new.id)
BEGIN SELECT RAISE(ABORT, 'ledger_transactions is append-only'); END;

CREATE TRIGGER ledger_entries_no_update BEFORE UPDATE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'ledger_entries is append-only'); END;
CREATE TRIGGER ledger_entries_no_delete BEFORE DELETE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'ledger_entries is append-only'); END;
CREATE TRIGGER ledger_entries_no_replace BEFORE INSERT ON ledger_entries
WHEN EXISTS (
  SELECT 1 FROM ledger_entries
  WHERE account = new.account AND owner_id = new.owner_id AND transaction_id >= new.transaction_id)
BEGIN SELECT RAISE(ABORT, 'ledger_entries is append-only'); END;
