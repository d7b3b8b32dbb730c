-- A row is written for an address with no account too, with a NULL userId, so that the response
-- time does not depend on whether the account exists.
CREATE TABLE resetCodes (
  emailHash TEXT PRIMARY KEY,
  userId TEXT REFERENCES users ON DELETE CASCADE,
  codeHash TEXT NOT NULL,
  attemptCount INTEGER NOT NULL DEFAULT 0,
  expiresAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX resetCodesByUser ON resetCodes (userId);

-- Set when another user's action ended the membership, and cleared by the next membership.
ALTER TABLE users ADD COLUMN membershipEndReason TEXT
  CHECK (membershipEndReason IN ('removed', 'workspace_deleted'));
