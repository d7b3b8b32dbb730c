// The properties that must hold once every simulated device has finished syncing.
import assert from 'node:assert/strict'

const isSameQueue = (a, b) =>
  a.itemId === b.itemId && a.deviceName === b.deviceName && a.userId === b.userId

/** Returns the revision at which `edit` took effect, or undefined if it never did. */
function getEffectiveRevision(edit, edits) {
  if (edit.revisions.size > 0) return [...edit.revisions][0]
  // Fixing a rejected edit merges it with the edits behind it, under the last description.
  const queue = edits.filter((other) => isSameQueue(edit, other))
  const index = queue.indexOf(edit)
  const previousCommitIndex = queue.slice(0, index).findLastIndex((other) => other.revisions.size)
  const wasBlocked = queue
    .slice(previousCommitIndex + 1, index + 1)
    .some(({ wasRejected }) => wasRejected)
  const nextCommit = queue.slice(index).find((other) => other.revisions.size > 0)
  return wasBlocked && nextCommit ? [...nextCommit.revisions][0] : undefined
}

function assertEachEditAppliedOnce(edits, deletedItemIds) {
  for (const edit of edits) {
    assert.ok(edit.revisions.size <= 1, `${edit.description} was applied twice`)
    const isRequired = edit.isAcknowledged && !deletedItemIds.has(edit.itemId)
    assert.ok(edit.revision || !isRequired, `${edit.description} was lost`)
    for (const senderId of edit.senderIds) {
      assert.equal(senderId, edit.userId, `${edit.description} was sent by another user`)
    }
  }
}

function assertQueueOrder(appliedEdits) {
  for (const [index, edit] of appliedEdits.entries()) {
    const nextEdit = appliedEdits.slice(index + 1).find((other) => isSameQueue(edit, other))
    assert.ok(!nextEdit || edit.revision <= nextEdit.revision, `${edit.description} was reordered`)
  }
}

function assertLastWriteWins(appliedEdits, { items, categories }) {
  const editsInCommitOrder = appliedEdits.toSorted((a, b) => a.revision - b.revision)
  for (const item of items.values()) {
    const expected = {}
    for (const edit of editsInCommitOrder.filter(({ itemId }) => itemId === item.id)) {
      const isCertain = edit.isAcknowledged || edit.revisions.size > 0
      // An interrupted save may or may not be part of a merged request.
      if (isCertain) Object.assign(expected, edit.expectedFields, { description: edit.description })
      else for (const fieldName of Object.keys(edit.expectedFields)) delete expected[fieldName]
    }
    const actual = {
      ...item,
      categoryName: categories.get(item.categoryId)?.name,
      photoCount: item.photoUrls.length,
    }
    assert.deepEqual(actual, { ...actual, ...expected })
  }
}

/** `serverTables` holds the server's records as one Map by id per kind. */
export function assertInvariants(ledger, serverTables) {
  const recordedEdits = ledger.getEdits()
  const edits = recordedEdits.map((edit) => ({
    ...edit,
    revision: getEffectiveRevision(edit, recordedEdits),
  }))
  const appliedEdits = edits.filter((edit) => edit.revision)
  const deletedItemIds = [...ledger.deletedItemIds].filter((id) => !serverTables.items.has(id))
  assertEachEditAppliedOnce(edits, new Set(deletedItemIds))
  assertQueueOrder(appliedEdits)
  assertLastWriteWins(appliedEdits, serverTables)

  const [event] = serverTables.events.values()
  assert.equal(event.reservations[0]?.qty ?? 0, ledger.bookings.length)
  assert.deepEqual(
    ledger.reportedErrors.filter(({ message }) => !message.includes('disk is full')),
    [],
  )
}
