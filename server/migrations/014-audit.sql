CREATE TABLE audit_log (
  id INTEGER PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  actor_id TEXT REFERENCES users, -- NULL for the server's operator
  action TEXT NOT NULL,
  subject TEXT, -- the name that the affected record had at the time
  details TEXT NOT NULL, -- JSON, by the names in src/audit/auditDetails.js
  at TEXT NOT NULL
) STRICT;
CREATE INDEX audit_log_by_enterprise ON audit_log (enterprise_id);

-- INSERT OR REPLACE fires no DELETE trigger, so it has its own.
CREATE TRIGGER audit_log_no_update BEFORE UPDATE ON audit_log
BEGIN SELECT RAISE(ABORT, 'audit_log is append-only'); END;
CREATE TRIGGER audit_log_no_delete BEFORE DELETE ON audit_log
BEGIN SELECT RAISE(ABORT, 'audit_log is append-only'); END;
CREATE TRIGGER audit_log_no_replace BEFORE INSERT ON audit_log
WHEN EXISTS (SELECT 1 FROM audit_log WHERE id = new.id)
BEGIN SELECT RAISE(ABORT, 'audit_log is append-only'); END;

-- The export pages these tables by rowid, which every index ends with.
CREATE INDEX tasks_in_creation_order ON tasks (enterprise_id);
CREATE INDEX alerts_in_creation_order ON alerts (enterprise_id);
