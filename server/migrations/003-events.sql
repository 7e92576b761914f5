CREATE TABLE events (
  id TEXT PRIMARY KEY,
  lodge_id TEXT NOT NULL REFERENCES lodges (id),
  type TEXT NOT NULL,
  title TEXT NOT NULL,
  start_at INTEGER NOT NULL,
  end_at INTEGER NOT NULL,
  rsvp_deadline INTEGER NOT NULL,
  guest_allowance INTEGER NOT NULL,
  min_degree INTEGER NOT NULL,
  cancelled INTEGER NOT NULL,
  cancel_reason TEXT NOT NULL,
  has_meal INTEGER NOT NULL,
  dining_cost TEXT NOT NULL,
  dress TEXT NOT NULL,
  location TEXT NOT NULL,
  summons_file_id TEXT,
  published_at INTEGER NOT NULL,
  -- JSON: the last change to each field that members are told about.
  changes TEXT NOT NULL,
  description TEXT NOT NULL
) STRICT;
CREATE INDEX events_by_lodge ON events (lodge_id, start_at);

CREATE TABLE rsvps (
  member_id TEXT NOT NULL REFERENCES members (id),
  event_id TEXT NOT NULL REFERENCES events (id),
  revision INTEGER NOT NULL,
  status TEXT NOT NULL,
  dining INTEGER NOT NULL,
  dietary_needs TEXT NOT NULL,
  -- JSON: [{ id, name, dining, dietaryNeeds }]
  guests TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  by_lodge INTEGER NOT NULL,
  -- The event as it stood when he answered: all that he is told if it later passes his degree.
  known_title TEXT NOT NULL,
  known_start_at INTEGER NOT NULL,
  PRIMARY KEY (member_id, event_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX rsvps_by_event ON rsvps (event_id);

-- What a member's latest operations on a reply were answered.
CREATE TABLE rsvp_answers (
  member_id TEXT NOT NULL,
  event_id TEXT NOT NULL,
  slot INTEGER NOT NULL,
  operation_id TEXT NOT NULL,
  answer TEXT NOT NULL,
  PRIMARY KEY (member_id, event_id, slot)
) STRICT, WITHOUT ROWID;
