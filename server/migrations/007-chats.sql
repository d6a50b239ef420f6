-- Chats and messages have integer ids, which keep the indexes of the send path small. The API gives them as text.

CREATE TABLE chats (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('direct', 'group')),
  enterprise_id TEXT REFERENCES enterprises, -- NULL between friends and for a ticket
  title TEXT,
  owner_id TEXT REFERENCES users,
  source_type TEXT NOT NULL,
  source_id TEXT,
  source_path TEXT,
  unique_key TEXT UNIQUE, -- names the pair of a direct chat, or the source of a group
  revision INTEGER NOT NULL DEFAULT 0, -- counts edits, deletions and reactions
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE chat_members (
  chat_id INTEGER NOT NULL REFERENCES chats,
  user_id TEXT NOT NULL REFERENCES users,
  peer_id TEXT REFERENCES users, -- the other person of a direct chat
  joined_sequence INTEGER NOT NULL, -- the member sees only later messages
  read_sequence INTEGER NOT NULL,
  skipped_count INTEGER NOT NULL DEFAULT 0, -- own and deleted messages after read_sequence
  mailed_sequence INTEGER NOT NULL DEFAULT 0, -- the last message that a digest has covered
  is_pinned INTEGER NOT NULL DEFAULT 0,
  is_muted INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (chat_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX chat_members_by_user ON chat_members (user_id);

-- No foreign keys: the membership check of each send has already proved both the chat and the sender.
CREATE TABLE messages (
  id INTEGER PRIMARY KEY,
  chat_id INTEGER NOT NULL,
  sequence INTEGER NOT NULL, -- 1, 2, 3 and so on within the chat, without gaps
  sender_id TEXT NOT NULL,
  client_id TEXT NOT NULL,
  sent_at TEXT NOT NULL,
  revision INTEGER NOT NULL DEFAULT 0, -- the chat's revision at the last change of this message
  details TEXT, -- JSON of the optional fields; NULL for plain text
  body TEXT NOT NULL,
  is_deleted INTEGER AS (details ->> 'deletedAt' IS NOT NULL)
) STRICT;
CREATE UNIQUE INDEX messages_by_sequence ON messages (chat_id, sequence);
CREATE UNIQUE INDEX messages_by_client_id ON messages (chat_id, sender_id, client_id);
CREATE INDEX messages_by_revision ON messages (chat_id, revision) WHERE revision > 0;

CREATE TABLE message_mentions (
  user_id TEXT NOT NULL REFERENCES users,
  chat_id INTEGER NOT NULL REFERENCES chats,
  sequence INTEGER NOT NULL,
  PRIMARY KEY (user_id, chat_id, sequence)
) STRICT, WITHOUT ROWID;

-- `chat` holds one token, such as 'chat12'.
CREATE VIRTUAL TABLE message_search USING fts5 (text, chat, content = '', contentless_delete = 1, tokenize = 'unicode61');
CREATE VIRTUAL TABLE message_search_terms USING fts5vocab (message_search, instance);

-- The search index holds every message up to this id.
CREATE TABLE message_search_progress (message_id INTEGER NOT NULL) STRICT;
INSERT INTO message_search_progress VALUES (0);

-- Missed calls that await their digest.
CREATE TABLE missed_calls (
  user_id TEXT NOT NULL REFERENCES users,
  path TEXT NOT NULL,
  caller_name TEXT NOT NULL,
  missed_at TEXT NOT NULL,
  PRIMARY KEY (user_id, path)
) STRICT, WITHOUT ROWID;
