CREATE TABLE enterprises (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  industry TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  currency TEXT NOT NULL,
  invite_code TEXT UNIQUE, -- NULL while joining by code is turned off
  geofence TEXT, -- JSON { lat, lng, radiusM }
  is_provider INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  closed_at TEXT
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX enterprises_single_provider ON enterprises (is_provider) WHERE is_provider = 1;

CREATE TABLE departments (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  parent_id TEXT REFERENCES departments,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  search_text TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  head_id TEXT REFERENCES users
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX departments_by_name ON departments (enterprise_id, name_key, coalesce(parent_id, ''));
CREATE INDEX departments_by_parent ON departments (parent_id, enterprise_id, sort_order);

CREATE TABLE memberships (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  user_id TEXT NOT NULL REFERENCES users,
  role TEXT NOT NULL CHECK (role IN ('admin', 'member', 'agent')),
  department_id TEXT REFERENCES departments ON DELETE SET NULL,
  title TEXT,
  title_search_text TEXT NOT NULL DEFAULT '',
  sort_key TEXT NOT NULL DEFAULT '',
  status TEXT NOT NULL CHECK (status IN ('active', 'left')),
  joined_at TEXT NOT NULL,
  left_at TEXT,
  PRIMARY KEY (enterprise_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX memberships_by_user ON memberships (user_id, status);
CREATE INDEX memberships_by_role ON memberships (enterprise_id, status, role);
CREATE INDEX memberships_by_name
  ON memberships (enterprise_id, status, sort_key, user_id, title_search_text, department_id);
CREATE INDEX memberships_by_department ON memberships (department_id, enterprise_id, status, sort_key);

-- sort_key is a copy of users.search_text, so that a directory is paged and searched within one index.
CREATE TRIGGER memberships_set_sort_key AFTER INSERT ON memberships BEGIN
  UPDATE memberships SET sort_key = (SELECT search_text FROM users WHERE id = new.user_id)
  WHERE enterprise_id = new.enterprise_id AND user_id = new.user_id;
END;
CREATE TRIGGER users_update_sort_keys AFTER UPDATE OF search_text ON users BEGIN
  UPDATE memberships SET sort_key = new.search_text WHERE user_id = new.id;
END;

-- The earlier periods of people who left and came back. The latest period is in memberships.
CREATE TABLE membership_periods (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  user_id TEXT NOT NULL REFERENCES users,
  joined_at TEXT NOT NULL,
  left_at TEXT NOT NULL
) STRICT;
CREATE INDEX membership_periods_by_enterprise ON membership_periods (enterprise_id, joined_at);
