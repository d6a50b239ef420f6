CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  creator_id TEXT NOT NULL REFERENCES users,
  assignee_id TEXT NOT NULL REFERENCES users,
  due TEXT,
  status TEXT NOT NULL DEFAULT 'todo' CHECK (status IN ('todo', 'doing', 'done')),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX tasks_by_enterprise ON tasks (enterprise_id, id);
CREATE INDEX tasks_by_assignee ON tasks (enterprise_id, assignee_id, status);
