// The writes that run while the server is killed, and how to count their rows in the database.
import { randomUUID } from 'node:crypto'
import { june } from '../dates.js'
import { formWith } from '../uploads.js'
import { createRange } from './requests.js'

const IMPORT_ROW_COUNT = 200

// Each event starts two hours after the previous one, so the cost of a deploy stays constant.
let eventCount = 0

// A write is `{ type, path, body, expectedCount, countQuery }`. `countQuery` is `[sql, parameter]`,
// and returns `expectedCount` once the write is applied and 0 before that.

function buildEventWrite() {
  const name = randomUUID()
  eventCount += 1
  return {
    type: 'event',
    path: '/events',
    body: {
      name,
      clientName: 'Ada Obi',
      startAt: june(1, 2 * eventCount),
      endAt: june(1, 2 * eventCount + 1),
    },
    expectedCount: 1,
    countQuery: ['SELECT count(*) FROM events WHERE name = ?', name],
  }
}

const buildDeployWrite = (event, backdrop) => ({
  type: 'deploy',
  path: `/events/${event.id}/deploy`,
  body: { backdropId: backdrop.id },
  expectedCount: backdrop.lines.length,
  countQuery: ['SELECT total(qty) FROM reservations WHERE eventId = ?', event.id],
})

const buildReceiptWrite = (event) => ({
  type: 'receipt',
  path: `/events/${event.id}/receipts`,
  body: {},
  expectedCount: 1,
  countQuery: ['SELECT count(*) FROM receipts WHERE eventId = ?', event.id],
})

/** Uploads a spreadsheet of new items, and returns the write that commits it. */
export async function prepareImportWrite(client) {
  const batchId = randomUUID()
  const rows = createRange(IMPORT_ROW_COUNT).map((index) => `${batchId} ${index},1,${batchId}`)
  const csv = ['Name,Quantity,Description', ...rows].join('\n')
  const preview = await client.post('/imports', formWith(csv, 'items.csv'))
  return {
    type: 'import',
    path: `/imports/${preview.id}/commit`,
    body: {},
    expectedCount: IMPORT_ROW_COUNT,
    countQuery: ['SELECT count(*) FROM items WHERE description = ?', batchId],
  }
}

/** Creates, books and bills events until `sendWrite` rejects. */
export async function repeatBookings(sendWrite, backdrop) {
  while (true) {
    const event = await sendWrite(buildEventWrite())
    await sendWrite(buildDeployWrite(event, backdrop))
    await sendWrite(buildReceiptWrite(event))
  }
}
