CREATE TABLE tombstones (
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (workspaceId, revision)
) STRICT, WITHOUT ROWID;

-- The reply to each write that carried an Idempotency-Key.
CREATE TABLE replies (
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  keyHash TEXT NOT NULL,
  fingerprint TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (userId, keyHash)
) STRICT;

-- Replies quote a workspace's records, so they go when the membership does.
CREATE TRIGGER forgetRepliesOnLeaving AFTER DELETE ON members
BEGIN
  DELETE FROM replies WHERE userId = old.userId;
END;
