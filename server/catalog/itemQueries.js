// Items.
import { indexById } from '../../rules/collections.js'
import { notFound } from '../../rules/refusal.js'
import { buildSearchTokens } from '../../rules/search/tokens.js'
import { recordReader } from '../db/recordReader.js'

const BATCH_SIZE = 500

const COLUMNS = `id, workspaceId, name, description, categoryId, locationId, qtyOwned, rentalPrice,
  replacementCost, turnaroundHours, photoUrls, tags, searchTokens, createdAt, updatedAt, updatedBy,
  revision`

const toItem = (row) => ({
  ...row,
  photoUrls: JSON.parse(row.photoUrls),
  tags: JSON.parse(row.tags),
  searchTokens: JSON.parse(row.searchTokens),
})

export const items = recordReader({
  table: 'items',
  noun: 'item',
  columns: COLUMNS,
  where: 'deletedAt IS NULL',
  toRecord: toItem,
})

// Parsing one JSON value is about twice as fast as reading the same values from 40 rows.
const STOCK_ITEMS_SQL = `
  SELECT json_group_array(json_array(
    i.id, i.name, i.qtyOwned, i.rentalPrice, i.turnaroundHours, i.deletedAt)) AS json
  FROM json_each(?) requested CROSS JOIN items i ON i.id = requested.value WHERE i.workspaceId = ?`

function toStockItem([id, name, qtyOwned, rentalPrice, turnaroundHours, deletedAt]) {
  return { id, name, qtyOwned, rentalPrice, turnaroundHours, deletedAt }
}

/** What booking needs to know of some items, by id. Deleted ones are included, with none owned. */
export function findStockItems({ db, workspaceId }, ids) {
  const { json } = db.get(STOCK_ITEMS_SQL, JSON.stringify(ids), workspaceId)
  return indexById(JSON.parse(json).map(toStockItem))
}

/** The same for ids from a request, each of which must be in the catalog. */
export function requireStockItems(call, ids) {
  const found = findStockItems(call, ids)
  if (ids.some((id) => found.get(id)?.deletedAt !== null)) throw notFound('item')
  return found
}

/** Yields arrays of rows with `columns`, oldest first. No statement stays open between batches. */
export function* iterateItemBatches({ db, workspaceId }, { columns, includesDeleted = false }) {
  const sql = `SELECT rowid, ${columns} FROM items INDEXED BY itemsByWorkspace
    WHERE workspaceId = ? AND rowid > ? AND (? OR deletedAt IS NULL)
    ORDER BY rowid LIMIT ${BATCH_SIZE}`
  let batch = []
  do {
    batch = db.all(sql, workspaceId, batch.at(-1)?.rowid ?? 0, Number(includesDeleted))
    yield batch
  } while (batch.length === BATCH_SIZE)
}

/** Inserts or updates an item, stamping who changed it and the words that find it. */
export function saveItem({ db, workspaceId, userId, at, nextRevision }, fields, categoryName) {
  const item = {
    createdAt: at,
    ...fields,
    workspaceId,
    searchTokens: buildSearchTokens(fields, categoryName),
    updatedAt: at,
    updatedBy: userId,
    revision: nextRevision(),
  }
  db.run(
    `INSERT INTO items (${COLUMNS})
     VALUES (@id, @workspaceId, @name, @description, @categoryId, @locationId, @qtyOwned,
       @rentalPrice, @replacementCost, @turnaroundHours, @photoUrls, @tags, @searchTokens,
       @createdAt, @updatedAt, @updatedBy, @revision)
     ON CONFLICT (id) DO UPDATE SET name = @name, description = @description,
       categoryId = @categoryId, locationId = @locationId, qtyOwned = @qtyOwned,
       rentalPrice = @rentalPrice, replacementCost = @replacementCost,
       turnaroundHours = @turnaroundHours, photoUrls = @photoUrls, tags = @tags,
       searchTokens = @searchTokens, updatedAt = @updatedAt, updatedBy = @updatedBy,
       revision = @revision
     WHERE workspaceId = @workspaceId`,
    {
      ...item,
      photoUrls: JSON.stringify(item.photoUrls),
      tags: JSON.stringify(item.tags),
      searchTokens: JSON.stringify(item.searchTokens),
    },
  )
  return item
}

/** Rebuilds the search tokens of the items in `categoryId`. Omit `categoryName` to drop its words. */
export function updateCategoryTokens(call, categoryId, categoryName) {
  const { db, workspaceId, nextRevision } = call
  const rows = db.all(
    `SELECT rowid, name, description, tags FROM items INDEXED BY itemsByCategory
     WHERE categoryId = ? AND workspaceId = ?`,
    categoryId,
    workspaceId,
  )
  for (const row of rows) {
    const searchTokens = buildSearchTokens({ ...row, tags: JSON.parse(row.tags) }, categoryName)
    db.run(
      'UPDATE items SET searchTokens = ?, revision = ? WHERE rowid = ?',
      JSON.stringify(searchTokens),
      nextRevision(),
      row.rowid,
    )
  }
}

export const clearItemCategory = ({ db, workspaceId }, categoryId) =>
  db.run(
    'UPDATE items INDEXED BY itemsByCategory SET categoryId = NULL WHERE categoryId = ? AND workspaceId = ?',
    categoryId,
    workspaceId,
  )

/** Keeps only the name, for the past events that used the item. */
export const markItemDeleted = ({ db, workspaceId, at }, id) =>
  db.run(
    `UPDATE items SET deletedAt = ?, qtyOwned = 0, categoryId = NULL, locationId = NULL,
       description = '', photoUrls = '[]', tags = '[]', searchTokens = '[]'
     WHERE workspaceId = ? AND id = ?`,
    at,
    workspaceId,
    id,
  )
