CREATE TABLE shifts (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  name TEXT NOT NULL,
  UNIQUE (enterprise_id, name COLLATE NOCASE)
) STRICT, WITHOUT ROWID;

-- In the next two tables, shift_id is 'standard' for the enterprise's own hours. It is no foreign key,
-- because earlier days still follow a shift after its deletion.
CREATE TABLE work_hours (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  shift_id TEXT NOT NULL,
  effective_date TEXT NOT NULL,
  work_start TEXT NOT NULL,
  work_end TEXT NOT NULL,
  break_start TEXT,
  break_end TEXT,
  weekdays TEXT NOT NULL, -- JSON array, 1 for Monday
  PRIMARY KEY (enterprise_id, shift_id, effective_date)
) STRICT, WITHOUT ROWID;

CREATE TABLE shift_assignments (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  user_id TEXT NOT NULL REFERENCES users,
  effective_date TEXT NOT NULL,
  shift_id TEXT NOT NULL,
  is_exempt INTEGER NOT NULL,
  PRIMARY KEY (enterprise_id, user_id, effective_date)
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
  is_field INTEGER NOT NULL,
  client_id TEXT,
  request_id TEXT -- the approved correction that added the punch, which then has no position
) STRICT;
-- Covers the monthly sheet's reads.
CREATE INDEX punches_by_work_day ON punches (enterprise_id, user_id, work_day, at, kind, is_field);
CREATE INDEX punches_by_enterprise ON punches (enterprise_id, id);
CREATE INDEX punches_by_user ON punches (enterprise_id, user_id, id);
CREATE UNIQUE INDEX punches_by_client_id ON punches (enterprise_id, user_id, client_id) WHERE client_id IS NOT NULL;
CREATE UNIQUE INDEX punches_by_request ON punches (request_id) WHERE request_id IS NOT NULL;

CREATE TRIGGER punches_refuse_update BEFORE UPDATE ON punches
BEGIN
  SELECT RAISE(ABORT, 'punches cannot be updated');
END;
