-- Books and files. Each row names the one blob that holds its current version.
CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  lodge_id TEXT NOT NULL REFERENCES lodges (id),
  item_type TEXT NOT NULL,
  title TEXT NOT NULL,
  category TEXT,
  min_degree INTEGER NOT NULL,
  published_at INTEGER NOT NULL,
  version INTEGER NOT NULL,
  mime_type TEXT NOT NULL,
  object_key TEXT NOT NULL UNIQUE,
  size_bytes INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  sealed_key BLOB NOT NULL
) STRICT;
CREATE INDEX documents_by_lodge ON documents (lodge_id, item_type, published_at);

CREATE TABLE notices (
  id TEXT PRIMARY KEY,
  lodge_id TEXT NOT NULL REFERENCES lodges (id),
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  min_degree INTEGER NOT NULL,
  published_at INTEGER NOT NULL
) STRICT;
CREATE INDEX notices_by_lodge ON notices (lodge_id, published_at);

-- The phone chooses the id when it queues the feedback, so that a repeat is stored once.
CREATE TABLE feedback (
  lodge_id TEXT NOT NULL REFERENCES lodges (id),
  id TEXT NOT NULL,
  member_id TEXT NOT NULL REFERENCES members (id),
  category TEXT NOT NULL,
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  ref_type TEXT NOT NULL,
  ref_id TEXT,
  created_at INTEGER NOT NULL,
  reply TEXT,
  answered_at INTEGER,
  PRIMARY KEY (lodge_id, id)
) STRICT;
CREATE INDEX feedback_by_member ON feedback (member_id, created_at);

-- What each lodge has published, in order, for phones that ask what is new.
CREATE TABLE announcements (
  lodge_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  item_type TEXT NOT NULL,
  item_id TEXT NOT NULL,
  min_degree INTEGER NOT NULL,
  PRIMARY KEY (lodge_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX announcements_by_item ON announcements (item_id);

-- A phone has a row while it has its lodge's notifications on.
CREATE TABLE push_addresses (
  licence_id TEXT PRIMARY KEY,
  lodge_id TEXT NOT NULL,
  address TEXT NOT NULL
) STRICT;
CREATE INDEX push_addresses_by_lodge ON push_addresses (lodge_id);
