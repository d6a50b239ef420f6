CREATE TABLE requests (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  requester_id TEXT NOT NULL REFERENCES users,
  type TEXT NOT NULL,
  subtype TEXT NOT NULL,
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  first_half_day TEXT,
  last_half_day TEXT,
  reason TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'draft',
  current_step INTEGER NOT NULL DEFAULT 1,
  current_approver_id TEXT REFERENCES users, -- set only while pending; indexes "Pending me"
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX requests_by_enterprise ON requests (enterprise_id, id);
CREATE INDEX requests_by_requester ON requests (enterprise_id, requester_id, id);
CREATE INDEX requests_by_current_approver ON requests (enterprise_id, current_approver_id, id)
  WHERE current_approver_id IS NOT NULL;
CREATE INDEX leave_by_end ON requests (enterprise_id, last_half_day) WHERE type = 'leave';
CREATE INDEX leave_by_requester ON requests (enterprise_id, requester_id, last_half_day) WHERE type = 'leave';

CREATE TABLE approval_steps (
  request_id TEXT NOT NULL REFERENCES requests,
  step_order INTEGER NOT NULL,
  approver_id TEXT NOT NULL REFERENCES users,
  decision TEXT NOT NULL DEFAULT 'waiting' CHECK (decision IN ('waiting', 'approved', 'rejected')),
  comment TEXT,
  at TEXT,
  PRIMARY KEY (request_id, step_order)
) STRICT, WITHOUT ROWID;
CREATE INDEX approval_steps_by_approver ON approval_steps (approver_id, decision);
