-- A *_key column holds a name in the form that toDeviceKey gives it.
CREATE TABLE devices (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  hostname TEXT,
  hostname_key TEXT,
  search_text TEXT NOT NULL,
  type TEXT NOT NULL,
  owner_id TEXT REFERENCES users,
  purchase_date TEXT,
  warranty_end_date TEXT,
  created_at TEXT NOT NULL,
  UNIQUE (enterprise_id, name_key),
  UNIQUE (enterprise_id, hostname_key)
) STRICT;
CREATE INDEX devices_by_owner ON devices (enterprise_id, owner_id, name_key);

CREATE TABLE monitoring_settings (
  enterprise_id TEXT PRIMARY KEY REFERENCES enterprises,
  token_hash TEXT UNIQUE,
  token_created_at TEXT,
  token_used_at TEXT,
  is_provider_allowed INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;
CREATE INDEX monitoring_settings_by_provider_access ON monitoring_settings (is_provider_allowed, enterprise_id);

CREATE TABLE alerts (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  source TEXT NOT NULL,
  fingerprint TEXT NOT NULL,
  device TEXT NOT NULL,
  device_key TEXT NOT NULL,
  device_id TEXT REFERENCES devices ON DELETE SET NULL,
  level TEXT NOT NULL CHECK (level IN ('info', 'warn', 'critical')),
  text TEXT NOT NULL,
  at TEXT NOT NULL, -- by the sender's clock
  received_at TEXT NOT NULL,
  last_received_at TEXT NOT NULL,
  repeat_count INTEGER NOT NULL DEFAULT 0,
  resolved_at TEXT
) STRICT;
CREATE UNIQUE INDEX alerts_unresolved ON alerts (enterprise_id, source, fingerprint) WHERE resolved_at IS NULL;
CREATE INDEX alerts_by_enterprise ON alerts (enterprise_id, resolved_at IS NULL, id);
CREATE INDEX alerts_by_level ON alerts (enterprise_id, level, resolved_at IS NULL, id);
CREATE INDEX alerts_by_device_key ON alerts (enterprise_id, device_key, resolved_at IS NULL, id);
CREATE INDEX alerts_by_age ON alerts (enterprise_id, received_at);
CREATE INDEX alerts_by_device ON alerts (device_id) WHERE device_id IS NOT NULL;

CREATE TABLE alert_reads (
  alert_id TEXT NOT NULL REFERENCES alerts,
  user_id TEXT NOT NULL REFERENCES users,
  read_at TEXT NOT NULL,
  PRIMARY KEY (alert_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE recommendation_dismissals (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  user_id TEXT NOT NULL REFERENCES users,
  recommendation_id TEXT NOT NULL,
  dismissed_at TEXT NOT NULL,
  PRIMARY KEY (enterprise_id, user_id, recommendation_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE help_chats (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  user_id TEXT NOT NULL REFERENCES users,
  status TEXT NOT NULL CHECK (status IN ('bot', 'queued', 'agent', 'ended')),
  agent_id TEXT REFERENCES users,
  ticket_id TEXT UNIQUE,
  created_at TEXT NOT NULL,
  handed_off_at TEXT
) STRICT;
CREATE UNIQUE INDEX help_chats_open ON help_chats (enterprise_id, user_id) WHERE status <> 'ended';
CREATE INDEX help_chats_by_user ON help_chats (enterprise_id, user_id, id);
CREATE INDEX help_chats_at_desk ON help_chats (status, handed_off_at, id) WHERE handed_off_at IS NOT NULL;

CREATE TABLE help_messages (
  id INTEGER PRIMARY KEY,
  chat_id TEXT NOT NULL REFERENCES help_chats,
  sender TEXT NOT NULL CHECK (sender IN ('user', 'bot', 'agent', 'system')),
  sender_id TEXT REFERENCES users,
  kind TEXT NOT NULL,
  body TEXT,
  article_ids TEXT NOT NULL, -- JSON array
  sent_at TEXT NOT NULL
) STRICT;
CREATE INDEX help_messages_by_chat ON help_messages (chat_id);
