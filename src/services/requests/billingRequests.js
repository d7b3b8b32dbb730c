// Request builders for receipts and service lines. `kind` names the table that receives the response.

const buildRequest = (kind, path, body) => ({ method: 'post', path, body, kind })

export const billingRequests = {
  saveReceipt: (eventId, body) => buildRequest('receipts', `/events/${eventId}/receipts`, body),
  setReceiptStatus: (receiptId, status) =>
    buildRequest('receipts', `/receipts/${receiptId}/status`, { status }),
  editService: (eventId, edit) => buildRequest('events', `/events/${eventId}/services`, edit),
}
