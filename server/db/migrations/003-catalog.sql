CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX photosByWorkspace ON photos (workspaceId);

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  nameKey TEXT NOT NULL,
  revision INTEGER NOT NULL,
  UNIQUE (workspaceId, nameKey)
) STRICT;
CREATE INDEX categoriesByRevision ON categories (workspaceId, revision);

CREATE TABLE locations (
  id TEXT PRIMARY KEY,
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  parentId TEXT REFERENCES locations,
  kind TEXT NOT NULL CHECK (kind IN ('aisle', 'shelf', 'bin')),
  name TEXT NOT NULL CHECK (name <> ''),
  nameKey TEXT NOT NULL,
  revision INTEGER NOT NULL,
  CHECK ((kind = 'aisle') = (parentId IS NULL))
) STRICT;
CREATE UNIQUE INDEX locationsByName ON locations (workspaceId, nameKey, coalesce(parentId, ''));
CREATE INDEX locationsByParent ON locations (parentId);
CREATE INDEX locationsByRevision ON locations (workspaceId, revision);

CREATE TABLE items (
  id TEXT PRIMARY KEY,
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  -- 0 means retired.
  qtyOwned INTEGER NOT NULL CHECK (qtyOwned >= 0),
  rentalPrice TEXT NOT NULL,
  turnaroundHours INTEGER NOT NULL CHECK (turnaroundHours >= 0),
  -- A deleted item keeps its row, so that past events keep its name.
  deletedAt TEXT,
  categoryId TEXT REFERENCES categories,
  locationId TEXT REFERENCES locations,
  replacementCost TEXT,
  description TEXT NOT NULL,
  photoUrls TEXT NOT NULL CHECK (json_array_length(photoUrls) <= 6),
  tags TEXT NOT NULL,
  searchTokens TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  updatedBy TEXT NOT NULL,
  revision INTEGER NOT NULL
) STRICT;
CREATE INDEX itemsByWorkspace ON items (workspaceId);
CREATE INDEX itemsByRevision ON items (workspaceId, revision);
CREATE INDEX itemsByCategory ON items (categoryId);
CREATE INDEX itemsByLocation ON items (locationId);

CREATE TABLE synonyms (
  id TEXT PRIMARY KEY,
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  terms TEXT NOT NULL CHECK (json_array_length(terms) >= 2),
  revision INTEGER NOT NULL
) STRICT;
CREATE INDEX synonymsByRevision ON synonyms (workspaceId, revision);

CREATE TABLE backdrops (
  id TEXT PRIMARY KEY,
  workspaceId TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  type TEXT NOT NULL CHECK (type IN ('arch', 'stage', 'themed', 'other')),
  coverUrl TEXT,
  notes TEXT NOT NULL,
  revision INTEGER NOT NULL
) STRICT;
CREATE INDEX backdropsByRevision ON backdrops (workspaceId, revision);

CREATE TABLE backdropLines (
  backdropId TEXT NOT NULL REFERENCES backdrops ON DELETE CASCADE,
  itemId TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
  qty INTEGER NOT NULL CHECK (qty >= 1),
  position INTEGER NOT NULL,
  PRIMARY KEY (backdropId, itemId)
) STRICT, WITHOUT ROWID;
CREATE INDEX backdropLinesByItem ON backdropLines (itemId);
