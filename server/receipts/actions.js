// Saves numbered receipts, marks them void or replaced, and edits service lines.
import { randomUUID } from 'node:crypto'
import { canMoveTo, withStatus } from '../../rules/events/status.js'
import { LIMITS } from '../../rules/limits.js'
import {
  buildReceipt,
  getDefaultAdjustments,
  getRentalLines,
  hashReceipt,
} from '../../rules/receipts/buildReceipt.js'
import { applyChargeEdit } from '../../rules/receipts/charges.js'
import { Refusal } from '../../rules/refusal.js'
import { eventAction } from '../events/actions.js'
import { commitEvent } from '../events/commit.js'
import { recordHistory } from '../events/historyQueries.js'
import { findEvent } from '../events/queries.js'
import { findWorkspace, updateWorkspace } from '../workspaces/queries.js'
import { insertReceipt, listIssuedReceipts, receipts, updateReceiptStatus } from './queries.js'

function recordReceiptHistory(call, { id, eventId, number, kind }, from, to) {
  recordHistory(call, eventId, [{ field: 'receipt', receiptId: id, number, kind, from, to }])
}

function changeStatus(call, receipt, status) {
  if (receipt.status === status) return
  if (receipt.status !== 'issued') {
    throw new Refusal('wrong_status', `This receipt is already marked ${receipt.status}.`)
  }
  updateReceiptStatus(call, receipt.id, status)
  recordReceiptHistory(call, receipt, receipt.status, status)
}

function resolveAdjustments(body, event, workspace) {
  const defaults = getDefaultAdjustments(body.kind, event, workspace)
  return {
    discount: body.discount ?? defaults.discount,
    taxPct: body.taxPct ?? defaults.taxPct,
    deposit: body.deposit ?? defaults.deposit,
  }
}

function assertPreviewIsCurrent({ previewHash, earlierReceiptCount }, content, earlierReceipts) {
  if (previewHash !== undefined && previewHash !== hashReceipt(content)) {
    throw new Refusal(
      'stale_preview',
      'Someone changed these details just now, so nothing was saved. Check them, then save again.',
    )
  }
  if (earlierReceiptCount !== undefined && earlierReceipts.length > earlierReceiptCount) {
    throw new Refusal(
      'stale_preview',
      'Another receipt was saved for this event just now, so this one wasn’t. Check that one first.',
    )
  }
}

function updateBilledEvent(call, event, adjustments) {
  const adjustedEvent = { ...event, ...adjustments }
  const shouldClose = canMoveTo(event, 'closed')
  commitEvent(
    call,
    event,
    shouldClose ? withStatus(adjustedEvent, 'closed', call.at) : adjustedEvent,
  )
}

export function createReceipt(call) {
  const { kind, utcOffsets, replacesEarlier } = call.body
  const event = findEvent(call, call.params.id)
  if (replacesEarlier && call.role !== 'owner') {
    throw new Refusal('owner_only', 'Only the Owner can replace a receipt.')
  }
  const workspace = findWorkspace(call)
  const adjustments = resolveAdjustments(call.body, event, workspace)
  const lines = call.body.lines ?? getRentalLines(event)
  const content = buildReceipt({ kind, event, workspace, lines, adjustments })
  const earlierReceipts = listIssuedReceipts(call, event.id, kind)
  assertPreviewIsCurrent(call.body, content, earlierReceipts)

  const receipt = {
    ...content,
    id: randomUUID(),
    number: workspace.receiptSeq + 1,
    issuedAt: call.at,
    heading: { ...content.heading, utcOffsets },
  }
  updateWorkspace(call, { receiptSeq: receipt.number })
  insertReceipt(call, receipt)
  recordReceiptHistory(call, receipt, null, 'issued')
  if (replacesEarlier) {
    for (const earlierReceipt of earlierReceipts) changeStatus(call, earlierReceipt, 'replaced')
  }
  if (kind === 'rental') updateBilledEvent(call, event, adjustments)
  return receipts.find(call, receipt.id)
}

export const getReceipt = (call) => receipts.find(call, call.params.id)

export function setReceiptStatus(call) {
  changeStatus(call, getReceipt(call), call.body.status)
  return getReceipt(call)
}

export const editService = eventAction((event, edit) => ({
  ...event,
  services: applyChargeEdit(event.services, edit, LIMITS.serviceLines),
}))
