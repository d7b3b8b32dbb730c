-- When each daily chore next runs.
CREATE TABLE chores (
  name TEXT PRIMARY KEY,
  dueAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- When the sweep first found that no record shows the photo.
ALTER TABLE photos ADD COLUMN unusedSince TEXT;

CREATE INDEX reservationsWithReports ON reservations (eventId) WHERE damageReports <> '[]';
