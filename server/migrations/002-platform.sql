CREATE TABLE idempotency_records (
  user_id TEXT NOT NULL,
  key TEXT NOT NULL,
  route TEXT NOT NULL,
  payload_hash TEXT NOT NULL,
  result TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  UNIQUE (user_id, key, route)
) STRICT;
CREATE INDEX idempotency_records_by_age ON idempotency_records (created_at);

CREATE TABLE jobs (
  type TEXT NOT NULL,
  key TEXT NOT NULL,
  due_at INTEGER NOT NULL,
  payload TEXT NOT NULL,
  PRIMARY KEY (type, key)
) STRICT, WITHOUT ROWID;
CREATE INDEX jobs_by_due_time ON jobs (due_at);

CREATE TABLE mail_outbox (
  id INTEGER PRIMARY KEY,
  recipient TEXT NOT NULL,
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  next_attempt_at INTEGER -- NULL once delivered
) STRICT;
CREATE INDEX mail_outbox_by_due_time ON mail_outbox (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX mail_outbox_by_recipient ON mail_outbox (recipient, created_at);

CREATE TABLE notifications (
  user_id TEXT NOT NULL REFERENCES users,
  id TEXT NOT NULL,
  enterprise_id TEXT,
  type TEXT NOT NULL,
  message_values TEXT NOT NULL,
  path TEXT NOT NULL,
  created_at TEXT NOT NULL,
  read_at TEXT,
  PRIMARY KEY (user_id, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;

CREATE TABLE muted_mail_categories (
  user_id TEXT NOT NULL REFERENCES users,
  category TEXT NOT NULL,
  PRIMARY KEY (user_id, category)
) STRICT, WITHOUT ROWID;

CREATE TABLE files (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES users,
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  size INTEGER NOT NULL,
  unattached_since INTEGER -- NULL while a record holds the file
) STRICT, WITHOUT ROWID;
CREATE INDEX files_unattached ON files (unattached_since) WHERE unattached_since IS NOT NULL;

CREATE TABLE file_links (
  record_type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  file_id TEXT NOT NULL REFERENCES files,
  PRIMARY KEY (record_type, record_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX file_links_by_file ON file_links (file_id);

-- Running totals, so that the quota check does not scan the files table.
CREATE TABLE storage_usage (used_bytes INTEGER NOT NULL) STRICT;
INSERT INTO storage_usage VALUES (0);
CREATE TABLE owner_storage_usage (owner_id TEXT PRIMARY KEY, used_bytes INTEGER NOT NULL) STRICT, WITHOUT ROWID;

-- A file takes at least one disk block of 4,096 bytes.
CREATE TRIGGER files_add_usage AFTER INSERT ON files BEGIN
  UPDATE storage_usage SET used_bytes = used_bytes + max(new.size, 4096);
  INSERT INTO owner_storage_usage VALUES (new.owner_id, max(new.size, 4096))
  ON CONFLICT DO UPDATE SET used_bytes = used_bytes + excluded.used_bytes;
END;
CREATE TRIGGER files_subtract_usage AFTER DELETE ON files BEGIN
  UPDATE storage_usage SET used_bytes = used_bytes - max(old.size, 4096);
  UPDATE owner_storage_usage SET used_bytes = used_bytes - max(old.size, 4096) WHERE owner_id = old.owner_id;
END;
