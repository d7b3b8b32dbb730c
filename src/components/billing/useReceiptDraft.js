// An unsaved receipt or quote, rebuilt as the user types. Untouched fields follow the event.
import { useState } from 'react'
import { subtotalOf } from '../../../rules/money.js'
import { buildReceipt, getDefaultAdjustments } from '../../../rules/receipts/buildReceipt.js'
import { getUtcOffsets } from '../../../rules/receipts/utcOffsets.js'
import { createAdjustmentsSchema } from '../../../rules/schemas/receiptForms.js'
import { useNow } from '../../hooks/useNow.js'
import { useWorkspace } from '../../hooks/useReplica.js'
import { toAdjustmentTexts } from './adjustmentFields.js'

// An invalid field is parsed as blank, so the rest of the preview can still be rendered.
function parseAdjustments(texts, subtotal) {
  const adjustments = {}
  const errors = {}
  for (const [fieldName, schema] of Object.entries(createAdjustmentsSchema(subtotal).shape)) {
    const { data, error } = schema.safeParse(texts[fieldName])
    adjustments[fieldName] = error ? schema.parse('') : data
    if (error) errors[fieldName] = error.issues[0].message
  }
  return { adjustments, errors }
}

/** `content` is the `buildReceipt` result, and `receipt` adds the fields needed to display it. */
export function useReceiptDraft(kind, event, lines) {
  const workspace = useWorkspace()
  const now = useNow()
  const [editedTexts, setEditedTexts] = useState({})
  const defaults = getDefaultAdjustments(kind, event, workspace)
  const texts = { ...toAdjustmentTexts(defaults), ...editedTexts }
  const { adjustments, errors } = parseAdjustments(texts, subtotalOf(lines))
  const content = buildReceipt({ kind, event, workspace, lines, adjustments })

  return {
    content,
    receipt: {
      ...content,
      status: kind === 'quote' ? undefined : 'draft',
      issuedAt: now,
      heading: { ...content.heading, utcOffsets: getUtcOffsets(event, now) },
    },
    defaults,
    adjustments,
    texts,
    errors,
    isValid: Object.keys(errors).length === 0,
    isDirty: Object.keys(editedTexts).some(
      (fieldName) => fieldName in errors || adjustments[fieldName] !== defaults[fieldName],
    ),
    setText: (fieldName, text) => setEditedTexts((current) => ({ ...current, [fieldName]: text })),
    resetTexts: () => setEditedTexts({}),
  }
}
