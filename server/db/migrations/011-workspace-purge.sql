-- A NULL ownerId marks a deleted workspace whose records are still being purged.
ALTER TABLE workspaces ALTER COLUMN ownerId DROP NOT NULL;
