-- One value sealed under the master key, so that a wrong key is noticed at start.
CREATE TABLE master_key_check (sealed BLOB NOT NULL) STRICT;

-- A random mark for each synced collection, replaced whenever that collection changes.
-- The owner is a lodge or a member.
CREATE TABLE sync_marks (
  owner_id TEXT NOT NULL,
  collection TEXT NOT NULL,
  mark TEXT NOT NULL,
  PRIMARY KEY (owner_id, collection)
) STRICT, WITHOUT ROWID;

CREATE TABLE audit_entries (
  id INTEGER PRIMARY KEY,
  lodge_id TEXT NOT NULL,
  at INTEGER NOT NULL,
  actor_id TEXT,
  actor_name TEXT NOT NULL,
  summary TEXT NOT NULL
) STRICT;
CREATE INDEX audit_entries_by_lodge ON audit_entries (lodge_id, id);
