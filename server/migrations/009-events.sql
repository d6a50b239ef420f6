CREATE TABLE events (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  owner_id TEXT NOT NULL REFERENCES users,
  title TEXT NOT NULL,
  place TEXT,
  -- The first occurrence. The dates are set for an all-day event only.
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  start_date TEXT,
  end_date TEXT,
  time_zone TEXT NOT NULL,
  repeat TEXT CHECK (repeat IN ('daily', 'weekdays', 'weekly', 'monthly')),
  repeat_until TEXT,
  reminder_min INTEGER,
  meeting_mode TEXT CHECK (meeting_mode IN ('video', 'voice')),
  chat_id TEXT,
  created_at TEXT NOT NULL,
  cancelled_at TEXT,
  exceptions TEXT NOT NULL -- JSON: an occurrence's original date to its own fields, or to { isCancelled: true }
) STRICT;

-- The owner and the attendees. The range spans all occurrences, so that one index finds a person's month.
CREATE TABLE event_participants (
  event_id TEXT NOT NULL REFERENCES events,
  position INTEGER NOT NULL, -- 0 is the owner
  user_id TEXT NOT NULL REFERENCES users,
  response TEXT NOT NULL CHECK (response IN ('pending', 'accepted', 'declined')),
  enterprise_id TEXT NOT NULL,
  is_repeating INTEGER NOT NULL,
  range_start INTEGER NOT NULL,
  range_end INTEGER NOT NULL,
  PRIMARY KEY (event_id, position)
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX event_participants_by_user ON event_participants (user_id, enterprise_id, event_id);
CREATE INDEX event_participants_by_range
  ON event_participants (user_id, is_repeating, range_end, range_start, response);

-- The reminders that the phone of a session has scheduled.
CREATE TABLE reminder_confirmations (
  session_id TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id TEXT NOT NULL,
  reminder_ids TEXT NOT NULL -- JSON array
) STRICT;
CREATE INDEX reminder_confirmations_by_user ON reminder_confirmations (user_id);

-- The steps of the Workbench's set-up card for which an admin chose to keep the default.
CREATE TABLE confirmed_setup_steps (
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  step TEXT NOT NULL,
  PRIMARY KEY (enterprise_id, step)
) STRICT, WITHOUT ROWID;
