CREATE TABLE work_hours (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  effective_date TEXT NOT NULL,
  work_start TEXT NOT NULL,
  work_end TEXT NOT NULL,
  break_start TEXT,
  break_end TEXT,
  weekdays TEXT NOT NULL, -- JSON array, 1 for Monday
  PRIMARY KEY (enterprise_id, effective_date)
) STRICT, WITHOUT ROWID;

CREATE TABLE calendar_days (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  date TEXT NOT NULL,
  is_working INTEGER NOT NULL,
  PRIMARY KEY (enterprise_id, date)
) STRICT, WITHOUT ROWID;

CREATE TABLE punches (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  user_id TEXT NOT NULL REFERENCES users,
  at TEXT NOT NULL,
  work_day TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('in', 'out')),
  lat REAL,
  lng REAL,
  note TEXT,
  distance_m INTEGER, -- NULL when the enterprise had no geofence
  in_fence INTEGER NOT NULL,
  is_field INTEGER NOT NULL
) STRICT;
CREATE INDEX punches_by_work_day ON punches (enterprise_id, work_day, user_id, at);
CREATE INDEX punches_by_enterprise ON punches (enterprise_id, id);
CREATE INDEX punches_by_user ON punches (enterprise_id, user_id, id);
