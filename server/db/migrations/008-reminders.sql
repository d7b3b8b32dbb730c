-- A device token belongs to the session that registered it, and is deleted with that session.
ALTER TABLE deviceTokens ADD COLUMN sessionTokenHash TEXT REFERENCES sessions ON DELETE CASCADE;
CREATE UNIQUE INDEX deviceTokensBySession ON deviceTokens (sessionTokenHash);

-- The latest local date for which each member's digest was claimed. retryAt is set after a failed send.
CREATE TABLE digestClaims (
  memberId TEXT PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  localDate TEXT NOT NULL,
  retryAt TEXT
) STRICT, WITHOUT ROWID;
