-- Without these, deleting an account, an expired preview or an expired code scans a whole table.
CREATE INDEX eventHistoryByUser ON eventHistory (userId);
CREATE INDEX importPreviewsByTime ON imports (createdAt) WHERE status = 'preview';
CREATE INDEX resetCodesByExpiry ON resetCodes (expiresAt);
