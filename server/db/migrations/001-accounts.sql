-- Columns carry the API's field names. Times are ISO 8601 in UTC; amounts are decimal strings.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  passwordHash TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  expiresAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessionsByUser ON sessions (userId);

CREATE TABLE deviceTokens (
  token TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  platform TEXT NOT NULL CHECK (platform IN ('ios', 'android'))
) STRICT;
CREATE INDEX deviceTokensByUser ON deviceTokens (userId);

CREATE TABLE workspaces (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  ownerId TEXT NOT NULL REFERENCES users,
  inviteCode TEXT NOT NULL UNIQUE CHECK (length(inviteCode) = 8),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  taxPct REAL NOT NULL DEFAULT 0 CHECK (taxPct BETWEEN 0 AND 100),
  logoUrl TEXT,
  address TEXT NOT NULL DEFAULT '',
  contact TEXT NOT NULL DEFAULT '',
  terms TEXT NOT NULL DEFAULT '',
  reuseStock INTEGER NOT NULL DEFAULT 0 CHECK (reuseStock IN (0, 1)),
  receiptSeq INTEGER NOT NULL DEFAULT 0 CHECK (receiptSeq >= 0),
  createdAt TEXT NOT NULL,
  revision INTEGER NOT NULL DEFAULT 1,
  -- The counter from which every changed row takes its revision.
  lastRevision INTEGER NOT NULL DEFAULT 1,
  -- Renewed when a backup is restored, which tells devices to fetch everything again.
  syncEpoch TEXT NOT NULL DEFAULT (lower(hex(randomblob(8))))
) STRICT;
CREATE INDEX workspacesByOwner ON workspaces (ownerId);

CREATE TABLE members (
  id TEXT PRIMARY KEY,
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  userId TEXT NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  role TEXT NOT NULL CHECK (role IN ('owner', 'member')),
  joinedAt TEXT NOT NULL,
  reminderLeadHours INTEGER NOT NULL DEFAULT 24 CHECK (reminderLeadHours > 0),
  timeZone TEXT,
  dailyEmail INTEGER NOT NULL DEFAULT 0 CHECK (dailyEmail IN (0, 1)),
  revision INTEGER NOT NULL
) STRICT;
CREATE INDEX membersByRevision ON members (workspaceId, revision);
CREATE UNIQUE INDEX oneOwnerPerWorkspace ON members (workspaceId) WHERE role = 'owner';
