CREATE TABLE events (
  id TEXT PRIMARY KEY,
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  status TEXT NOT NULL
    CHECK (status IN ('draft', 'booked', 'out', 'returned', 'closed', 'cancelled')),
  leavesAt TEXT CHECK (leavesAt <= startAt),
  startAt TEXT NOT NULL,
  endAt TEXT NOT NULL CHECK (endAt > startAt),
  returnDueAt TEXT NOT NULL CHECK (returnDueAt >= endAt),
  outAt TEXT,
  checkedInAt TEXT,
  keptTentative INTEGER NOT NULL CHECK (keptTentative IN (0, 1)),
  clientName TEXT NOT NULL,
  clientContact TEXT NOT NULL,
  venue TEXT NOT NULL,
  discount TEXT NOT NULL,
  taxPct REAL CHECK (taxPct BETWEEN 0 AND 100),
  deposit TEXT NOT NULL,
  -- The outer bounds of what the event holds, in epoch milliseconds, before any turnaround.
  holdFrom INTEGER NOT NULL,
  holdUntil INTEGER,
  revision INTEGER NOT NULL,
  notes TEXT NOT NULL,
  services TEXT NOT NULL,
  pulled TEXT NOT NULL
) STRICT;
CREATE INDEX eventsByWorkspace ON events (workspaceId);
CREATE INDEX eventsByRevision ON events (workspaceId, revision);
CREATE INDEX eventsHolding ON events (workspaceId, holdUntil, holdFrom) WHERE holdUntil IS NOT NULL;

CREATE TABLE reservations (
  eventId TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  itemId TEXT NOT NULL REFERENCES items,
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  qty INTEGER NOT NULL CHECK (qty >= 1),
  unitPrice TEXT NOT NULL,
  subHiredQty INTEGER NOT NULL CHECK (subHiredQty BETWEEN 0 AND qty),
  supplier TEXT NOT NULL,
  returnedQty INTEGER NOT NULL CHECK (returnedQty >= 0),
  damagedQty INTEGER NOT NULL CHECK (damagedQty >= 0),
  missingQty INTEGER NOT NULL CHECK (missingQty >= 0),
  -- Missing units that were written off.
  writtenOffQty INTEGER NOT NULL CHECK (writtenOffQty BETWEEN 0 AND missingQty),
  -- Damaged units that are in repair now, and those written off from repair.
  repairQty INTEGER NOT NULL CHECK (repairQty >= 0),
  scrappedQty INTEGER NOT NULL CHECK (scrappedQty >= 0),
  shares TEXT NOT NULL,
  intakes TEXT NOT NULL,
  damageReports TEXT NOT NULL,
  PRIMARY KEY (eventId, itemId),
  CHECK (returnedQty + damagedQty + missingQty <= qty),
  CHECK (repairQty + scrappedQty <= damagedQty)
) STRICT, WITHOUT ROWID;
CREATE INDEX reservationsByItem ON reservations (itemId);

CREATE TABLE eventHistory (
  id INTEGER PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  userId TEXT REFERENCES users ON DELETE SET NULL,
  at TEXT NOT NULL,
  changes TEXT NOT NULL
) STRICT;
CREATE INDEX eventHistoryByEvent ON eventHistory (eventId);
