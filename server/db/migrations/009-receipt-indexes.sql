CREATE INDEX receiptsByWorkspace ON receipts (workspaceId);
CREATE INDEX issuedReceiptsByTime ON receipts (workspaceId, issuedAt) WHERE status = 'issued';
