CREATE TABLE requests (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  requester_id TEXT NOT NULL REFERENCES users,
  type TEXT NOT NULL CHECK (type IN ('leave', 'overtime', 'expense', 'correction')),
  subtype TEXT NOT NULL,
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  reason TEXT NOT NULL,
  first_half_day TEXT, -- leave
  last_half_day TEXT, -- leave
  work_day TEXT, -- overtime and corrections
  items TEXT, -- expenses: JSON [{ category, amountCents, description }]
  amount_cents INTEGER, -- expenses
  currency TEXT, -- expenses
  draft_approver_ids TEXT, -- drafts, which have no steps yet: JSON array
  status TEXT NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'pending', 'approved', 'rejected', 'withdrawn', 'voided')),
  current_step INTEGER NOT NULL DEFAULT 1,
  current_approver_id TEXT REFERENCES users, -- set only while pending; indexes "Pending me"
  created_at TEXT NOT NULL,
  submitted_at TEXT,
  decided_at TEXT, -- the final approval or the rejection
  reimbursed_at TEXT
) STRICT;
CREATE INDEX requests_by_enterprise ON requests (enterprise_id, id);
CREATE INDEX requests_by_type ON requests (enterprise_id, type, id);
CREATE INDEX requests_by_requester ON requests (enterprise_id, requester_id, id);
CREATE INDEX requests_by_current_approver ON requests (enterprise_id, current_approver_id, id)
  WHERE current_approver_id IS NOT NULL;
CREATE INDEX requests_by_work_day ON requests (enterprise_id, type, work_day) WHERE work_day IS NOT NULL;
CREATE INDEX requests_by_requester_work_day ON requests (enterprise_id, requester_id, type, work_day)
  WHERE work_day IS NOT NULL;
CREATE INDEX leave_by_end ON requests (enterprise_id, type, last_half_day) WHERE last_half_day IS NOT NULL;
CREATE INDEX leave_by_requester ON requests (enterprise_id, requester_id, type, last_half_day)
  WHERE last_half_day IS NOT NULL;
CREATE INDEX expenses_by_approval ON requests (enterprise_id, type, decided_at, id)
  WHERE type = 'expense' AND status = 'approved';
CREATE INDEX expenses_to_reimburse ON requests (enterprise_id, type, reimbursed_at, decided_at, id)
  WHERE type = 'expense' AND status = 'approved' AND reimbursed_at IS NULL;

CREATE TABLE approval_steps (
  request_id TEXT NOT NULL REFERENCES requests,
  step_order INTEGER NOT NULL,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  approver_id TEXT NOT NULL REFERENCES users,
  decision TEXT NOT NULL DEFAULT 'waiting' CHECK (decision IN ('waiting', 'approved', 'rejected')),
  comment TEXT,
  at TEXT,
  PRIMARY KEY (request_id, step_order)
) STRICT, WITHOUT ROWID;
CREATE INDEX approval_steps_by_approver ON approval_steps (enterprise_id, approver_id, request_id, decision);

-- What a request's timeline shows besides its steps.
CREATE TABLE request_log (
  id INTEGER PRIMARY KEY,
  request_id TEXT NOT NULL REFERENCES requests,
  kind TEXT NOT NULL CHECK (kind IN ('reassigned', 'withdrawn', 'voided', 'reimbursed')),
  actor_id TEXT NOT NULL REFERENCES users,
  from_user_id TEXT REFERENCES users, -- reassigned
  to_user_id TEXT REFERENCES users, -- reassigned
  comment TEXT,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX request_log_by_request ON request_log (request_id);

CREATE TABLE approver_rule_steps (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  type TEXT NOT NULL,
  step_order INTEGER NOT NULL,
  user_id TEXT REFERENCES users, -- NULL for the head of the requester's department
  PRIMARY KEY (enterprise_id, type, step_order)
) STRICT, WITHOUT ROWID;

-- A row applies from first_year until a later row of the same person and subtype.
CREATE TABLE leave_allowances (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  user_id TEXT REFERENCES users, -- NULL for the enterprise's default
  subtype TEXT NOT NULL,
  first_year INTEGER NOT NULL,
  days REAL -- NULL ends the allowance
) STRICT;
CREATE UNIQUE INDEX leave_allowances_by_user
  ON leave_allowances (enterprise_id, ifnull(user_id, ''), subtype, first_year);

CREATE TABLE leave_adjustments (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  year INTEGER NOT NULL,
  user_id TEXT NOT NULL REFERENCES users,
  subtype TEXT NOT NULL,
  days REAL NOT NULL,
  reason TEXT NOT NULL,
  actor_id TEXT NOT NULL REFERENCES users,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX leave_adjustments_by_year ON leave_adjustments (enterprise_id, year, user_id, id);
