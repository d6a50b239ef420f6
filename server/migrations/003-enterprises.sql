CREATE TABLE enterprises (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  industry TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  currency TEXT NOT NULL,
  invite_code TEXT UNIQUE, -- NULL while joining by code is turned off
  geofence TEXT, -- JSON { lat, lng, radiusM }
  is_provider INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX enterprises_single_provider ON enterprises (is_provider) WHERE is_provider = 1;

CREATE TABLE memberships (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  user_id TEXT NOT NULL REFERENCES users,
  role TEXT NOT NULL CHECK (role IN ('admin', 'member', 'agent')),
  title TEXT,
  status TEXT NOT NULL CHECK (status IN ('active', 'left')),
  joined_at TEXT NOT NULL,
  left_at TEXT,
  PRIMARY KEY (enterprise_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX memberships_by_user ON memberships (user_id, status);
CREATE INDEX memberships_by_role ON memberships (enterprise_id, status, role);
