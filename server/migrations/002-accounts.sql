CREATE TABLE lodges (
  id TEXT PRIMARY KEY,
  number TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  primary_color TEXT NOT NULL,
  accent_color TEXT NOT NULL,
  secretary_name TEXT,
  secretary_email TEXT,
  secretary_phone TEXT,
  crest_id TEXT,
  public_key TEXT NOT NULL,
  sealed_private_key BLOB NOT NULL,
  suspended_by TEXT CHECK (suspended_by IN ('lodge', 'operator'))
) STRICT;

CREATE TABLE crests (
  id TEXT PRIMARY KEY,
  lodge_id TEXT NOT NULL UNIQUE REFERENCES lodges,
  mime_type TEXT NOT NULL,
  image BLOB NOT NULL
) STRICT;

-- Lodges hosted elsewhere. The entry is what their own server answered to a lookup, as JSON.
CREATE TABLE linked_lodges (number TEXT PRIMARY KEY, entry TEXT NOT NULL) STRICT;

CREATE TABLE members (
  id TEXT PRIMARY KEY,
  lodge_id TEXT NOT NULL REFERENCES lodges,
  username TEXT NOT NULL,
  display_name TEXT NOT NULL,
  degree INTEGER NOT NULL,
  email TEXT,
  mobile TEXT,
  is_admin INTEGER NOT NULL,
  added_at INTEGER NOT NULL,
  ended_at INTEGER,
  password_hash TEXT,
  temporary_password_hash TEXT,
  temporary_password_expires_at INTEGER,
  UNIQUE (lodge_id, username)
) STRICT;
CREATE INDEX members_by_email ON members (lodge_id, email);

CREATE TABLE second_factors (
  member_id TEXT PRIMARY KEY REFERENCES members,
  method TEXT NOT NULL,
  sealed_key BLOB,
  -- The start of the last authenticator step that was accepted.
  last_step_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE recovery_codes (
  member_id TEXT PRIMARY KEY REFERENCES members,
  sealed_digests BLOB NOT NULL
) STRICT;

-- A revoked licence is kept for good, so that its phone is told however late it calls.
CREATE TABLE licences (
  id TEXT PRIMARY KEY,
  lodge_id TEXT NOT NULL REFERENCES lodges,
  member_id TEXT NOT NULL REFERENCES members,
  issued_at INTEGER NOT NULL,
  last_seen_at INTEGER NOT NULL,
  revoked_at INTEGER,
  wiped_at INTEGER,
  platform TEXT NOT NULL,
  device_name TEXT NOT NULL,
  device_public_key TEXT NOT NULL,
  unwrap_public_key TEXT NOT NULL,
  sealed_vault_key BLOB,
  token TEXT NOT NULL
) STRICT;
CREATE INDEX licences_by_lodge ON licences (lodge_id);
CREATE INDEX licences_by_member ON licences (member_id);

-- A licence has one session, which each sign-in replaces.
CREATE TABLE sessions (
  licence_id TEXT PRIMARY KEY REFERENCES licences,
  member_id TEXT NOT NULL REFERENCES members,
  token_digest TEXT NOT NULL,
  last_used_at INTEGER NOT NULL,
  ended_because TEXT
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_member ON sessions (member_id);

CREATE TABLE admin_sessions (
  token_digest TEXT PRIMARY KEY,
  member_id TEXT NOT NULL REFERENCES members,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX admin_sessions_by_member ON admin_sessions (member_id);

-- A member's latest password change, so that a retry gets the same answer.
CREATE TABLE password_changes (
  member_id TEXT PRIMARY KEY REFERENCES members,
  request_id TEXT NOT NULL,
  signed_out_devices INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- A sign-in under way. A password reset for an unknown name has one too, with no member.
CREATE TABLE challenges (
  id_digest TEXT PRIMARY KEY,
  member_id TEXT REFERENCES members,
  licence_id TEXT,
  expires_at INTEGER NOT NULL,
  sealed_state BLOB NOT NULL
) STRICT;
CREATE INDEX challenges_by_member ON challenges (member_id);
CREATE INDEX challenges_by_expiry ON challenges (expires_at);

CREATE TABLE failed_attempts (
  budget TEXT PRIMARY KEY,
  member_id TEXT REFERENCES members,
  in_a_row INTEGER NOT NULL,
  recent INTEGER NOT NULL,
  last_at INTEGER NOT NULL,
  expires_at INTEGER
) STRICT, WITHOUT ROWID;
CREATE INDEX failed_attempts_by_member ON failed_attempts (member_id);
CREATE INDEX failed_attempts_by_expiry ON failed_attempts (expires_at);

CREATE TABLE code_sends (id INTEGER PRIMARY KEY, budget TEXT NOT NULL, at INTEGER NOT NULL) STRICT;
CREATE INDEX code_sends_by_budget ON code_sends (budget, at);
CREATE INDEX code_sends_by_time ON code_sends (at);

-- Nonces of requests dated ahead of the server's clock. All others are kept in memory.
CREATE TABLE postdated_nonces (signed_at INTEGER NOT NULL, fingerprint INTEGER PRIMARY KEY) STRICT;
CREATE INDEX postdated_nonces_by_time ON postdated_nonces (signed_at);

CREATE TABLE activity (
  id INTEGER PRIMARY KEY,
  member_id TEXT NOT NULL REFERENCES members,
  at INTEGER NOT NULL,
  kind TEXT NOT NULL,
  device_name TEXT
) STRICT;
CREATE INDEX activity_by_member ON activity (member_id, id);
