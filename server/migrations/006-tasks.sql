CREATE TABLE tasks (
  row_id INTEGER PRIMARY KEY, -- the rowid in task_search; declared so that VACUUM keeps it
  id TEXT NOT NULL UNIQUE,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  creator_id TEXT NOT NULL REFERENCES users,
  assignee_id TEXT NOT NULL REFERENCES users,
  status TEXT NOT NULL CHECK (status IN ('todo', 'doing', 'done')),
  sort_key INTEGER NOT NULL, -- see src/tasks/taskOrder.js
  due TEXT,
  created_at TEXT NOT NULL,
  completed_at TEXT,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  checklist TEXT NOT NULL -- JSON [{ id, text, isDone }]
) STRICT;
CREATE INDEX tasks_by_enterprise ON tasks (enterprise_id, status, sort_key);
CREATE INDEX tasks_by_assignee ON tasks (enterprise_id, assignee_id, status, sort_key);
CREATE INDEX tasks_by_creator ON tasks (enterprise_id, creator_id, status, sort_key);

CREATE VIRTUAL TABLE task_search USING fts5 (text, content = '', contentless_delete = 1, tokenize = 'unicode61');

-- Comments and history. The creation itself is read from the tasks row.
CREATE TABLE task_activity (
  task_id TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  actor_id TEXT NOT NULL REFERENCES users,
  kind TEXT NOT NULL,
  value TEXT,
  comment TEXT,
  at TEXT NOT NULL,
  PRIMARY KEY (task_id, id)
) STRICT, WITHOUT ROWID;
