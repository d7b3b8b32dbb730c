-- The id that the item had in the system it was imported from.
ALTER TABLE items ADD COLUMN sourceId TEXT;

CREATE TABLE imports (
  id TEXT PRIMARY KEY,
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('preview', 'committed', 'undone')),
  createdAt TEXT NOT NULL,
  -- The workspace's lastRevision when the latest preview was built.
  previewRevision INTEGER NOT NULL,
  committedAt TEXT,
  -- The remaining columns are JSON.
  counts TEXT,
  options TEXT NOT NULL,
  undoLog TEXT
) STRICT;
CREATE INDEX importsByWorkspace ON imports (workspaceId);

-- The uploaded cells, kept only until the import is committed or expires.
CREATE TABLE importSheets (
  importId TEXT NOT NULL REFERENCES imports ON DELETE CASCADE,
  sheetIndex INTEGER NOT NULL,
  name TEXT NOT NULL,
  rowCount INTEGER NOT NULL,
  -- The limit that the sheet exceeds, in which case rowsJson is empty.
  problem TEXT,
  rowsJson TEXT NOT NULL,
  PRIMARY KEY (importId, sheetIndex)
) STRICT;

CREATE TABLE calendarFeeds (
  memberId TEXT PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  token TEXT NOT NULL UNIQUE
) STRICT;
