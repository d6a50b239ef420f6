-- Instants that the API returns are UTC ISO 8601 text. Internal times are INTEGER epoch milliseconds.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  email TEXT UNIQUE,
  phone TEXT UNIQUE,
  avatar_url TEXT,
  locale TEXT NOT NULL,
  device_time_zone TEXT, -- of the device that connected last
  name_search_text TEXT NOT NULL DEFAULT '', -- for viewers who may not see the e-mail address and phone number
  search_text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  account_deleted_at TEXT
) STRICT, WITHOUT ROWID;

CREATE TABLE passwords (
  user_id TEXT PRIMARY KEY REFERENCES users,
  password_hash TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE one_time_codes (
  identifier TEXT NOT NULL,
  purpose TEXT NOT NULL,
  code_hash BLOB NOT NULL,
  failed_attempt_count INTEGER NOT NULL DEFAULT 0,
  is_used INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (identifier, purpose)
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  token_hash TEXT NOT NULL UNIQUE,
  device_name TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  last_used_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id, id);
