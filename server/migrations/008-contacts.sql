CREATE TABLE teams (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  name TEXT NOT NULL,
  description TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX teams_by_name ON teams (enterprise_id, search_text);

CREATE TABLE team_members (
  team_id TEXT NOT NULL REFERENCES teams ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users,
  PRIMARY KEY (team_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX team_members_by_user ON team_members (user_id);

CREATE TABLE external_contacts (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  name TEXT NOT NULL,
  company TEXT NOT NULL,
  phone TEXT,
  note TEXT,
  search_text TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX external_contacts_by_name ON external_contacts (enterprise_id, search_text);

-- A friendship has one row for each of its two people.
CREATE TABLE friendships (
  user_id TEXT NOT NULL REFERENCES users,
  friend_id TEXT NOT NULL REFERENCES users,
  requester_id TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'accepted')),
  PRIMARY KEY (user_id, friend_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE qr_codes (
  user_id TEXT NOT NULL REFERENCES users,
  nonce TEXT NOT NULL,
  expires_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, nonce)
) STRICT, WITHOUT ROWID;
CREATE INDEX qr_codes_by_expiry ON qr_codes (expires_at);

-- An invitation is deleted when it is accepted or revoked.
CREATE TABLE invitations (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  inviter_id TEXT NOT NULL REFERENCES users,
  name TEXT,
  email TEXT,
  phone TEXT,
  department_id TEXT REFERENCES departments ON DELETE SET NULL,
  title TEXT,
  search_text TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'declined')),
  created_at TEXT NOT NULL,
  mailed_at TEXT,
  CHECK (email IS NOT NULL OR phone IS NOT NULL)
) STRICT, WITHOUT ROWID;
CREATE INDEX invitations_by_enterprise ON invitations (enterprise_id);
CREATE INDEX invitations_by_department ON invitations (department_id, status);
CREATE UNIQUE INDEX invitations_by_email ON invitations (email, enterprise_id);
CREATE INDEX invitations_by_phone ON invitations (phone, enterprise_id);
-- People with their own e-mail address may share a switchboard number.
CREATE UNIQUE INDEX invitations_by_sole_phone ON invitations (phone, enterprise_id) WHERE email IS NULL;

-- The invitation mail of the last 24 hours, which counts towards the sending limits.
CREATE TABLE invitation_mail_log (
  enterprise_id TEXT NOT NULL,
  sender_id TEXT NOT NULL,
  recipient TEXT NOT NULL,
  sent_at INTEGER NOT NULL
) STRICT;
CREATE INDEX invitation_mail_log_by_recipient ON invitation_mail_log (recipient, sent_at);

CREATE TABLE subscription_requests (
  id TEXT PRIMARY KEY,
  enterprise_id TEXT NOT NULL REFERENCES enterprises,
  app_id TEXT NOT NULL,
  app_name TEXT NOT NULL, -- JSON, by locale: the app may leave the catalog
  requester_id TEXT NOT NULL REFERENCES users,
  reason TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
  decided_by TEXT REFERENCES users,
  comment TEXT,
  created_at TEXT NOT NULL,
  decided_at TEXT,
  ended_at TEXT -- when an admin ended the approved subscription
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX subscription_requests_current ON subscription_requests (enterprise_id, app_id)
  WHERE status != 'rejected' AND ended_at IS NULL;
CREATE INDEX subscription_requests_by_enterprise ON subscription_requests (enterprise_id);
CREATE INDEX subscription_requests_by_status ON subscription_requests (enterprise_id, status);
CREATE INDEX subscription_requests_by_requester ON subscription_requests (enterprise_id, requester_id);
