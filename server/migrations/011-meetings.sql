CREATE TABLE meetings (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT REFERENCES enterprises, -- NULL between friends, and for a ticket's remote session
  host_id TEXT NOT NULL REFERENCES users,
  title TEXT NOT NULL,
  start_at TEXT NOT NULL,
  duration_min INTEGER NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('video', 'voice')),
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'live', 'ended')),
  room_name TEXT NOT NULL UNIQUE,
  is_instant INTEGER NOT NULL,
  source_type TEXT CHECK (source_type IN ('event', 'ticket')),
  source_id TEXT,
  end_reason TEXT CHECK (end_reason IN ('finished', 'cancelled', 'declined', 'unused')),
  ended_at TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX meetings_by_source ON meetings (source_type, source_id)
  WHERE source_id IS NOT NULL AND status <> 'ended';

-- The host and the invitees. `start_at` and `is_ended` copy the meeting's, so that one index pages a user's list.
CREATE TABLE meeting_members (
  meeting_id TEXT NOT NULL REFERENCES meetings,
  user_id TEXT NOT NULL REFERENCES users,
  position INTEGER NOT NULL,
  attendance TEXT NOT NULL DEFAULT 'invited'
    CHECK (attendance IN ('invited', 'ringing', 'joined', 'declined', 'missed')),
  start_at TEXT NOT NULL,
  is_ended INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (meeting_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX meeting_members_by_view ON meeting_members (user_id, is_ended, start_at);
CREATE INDEX meeting_members_by_start ON meeting_members (user_id, start_at);
CREATE INDEX meeting_members_ringing ON meeting_members (user_id) WHERE attendance = 'ringing';

CREATE TRIGGER meetings_copy_to_members AFTER UPDATE OF start_at, ended_at ON meetings BEGIN
  UPDATE meeting_members SET start_at = new.start_at, is_ended = new.status = 'ended' WHERE meeting_id = new.id;
END;

-- Who is in the room now. The rowid gives the order of arrival.
CREATE TABLE meeting_seats (
  meeting_id TEXT NOT NULL REFERENCES meetings,
  user_id TEXT NOT NULL REFERENCES users,
  UNIQUE (meeting_id, user_id)
) STRICT;
