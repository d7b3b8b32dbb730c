CREATE TABLE receipts (
  id TEXT PRIMARY KEY,
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  eventId TEXT NOT NULL REFERENCES events,
  number INTEGER NOT NULL CHECK (number >= 1),
  kind TEXT NOT NULL CHECK (kind IN ('rental', 'damage')),
  status TEXT NOT NULL CHECK (status IN ('issued', 'void', 'replaced')),
  issuedAt TEXT NOT NULL,
  currency TEXT NOT NULL,
  subtotal TEXT NOT NULL,
  discount TEXT NOT NULL,
  taxPct TEXT NOT NULL,
  tax TEXT NOT NULL,
  deposit TEXT NOT NULL,
  total TEXT NOT NULL,
  revision INTEGER NOT NULL,
  logoUrl TEXT,
  -- The business, the client and the dates as they stood when the receipt was saved.
  heading TEXT NOT NULL,
  lines TEXT NOT NULL,
  UNIQUE (workspaceId, number)
) STRICT;
CREATE INDEX receiptsByEvent ON receipts (eventId);
CREATE INDEX receiptsByRevision ON receipts (workspaceId, revision);
