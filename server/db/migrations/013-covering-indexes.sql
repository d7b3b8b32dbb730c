-- With status in the index, the holds query skips finished events without reading their rows.
DROP INDEX eventsHolding;
CREATE INDEX eventsHolding ON events (workspaceId, holdUntil, holdFrom, status)
  WHERE holdUntil IS NOT NULL;

-- The daily photo sweep would otherwise read every receipt.
CREATE INDEX receiptsByLogo ON receipts (workspaceId, logoUrl) WHERE logoUrl IS NOT NULL;
