// Imports and their uploaded sheets.
import { notFound } from '../../rules/refusal.js'
import { DAY, toIso } from '../../rules/time.js'

const PREVIEW_TTL_MS = DAY
const MAX_PREVIEW_COUNT = 10
const MAX_HISTORY_COUNT = 10

const SUMMARY_COLUMNS = 'id, fileName, status, committedAt, counts'

const toSummary = (row) => ({ ...row, counts: JSON.parse(row.counts) })

export function findImport({ db, workspaceId }, id) {
  const row = db.get(
    `SELECT id, fileName, status, previewRevision, options FROM imports
     WHERE workspaceId = ? AND id = ?`,
    workspaceId,
    id,
  )
  if (!row) throw notFound('import')
  return { ...row, options: JSON.parse(row.options) }
}

export const getImportSummary = ({ db }, id) =>
  toSummary(db.get(`SELECT ${SUMMARY_COLUMNS} FROM imports WHERE id = ?`, id))

export function listImports({ db, workspaceId }) {
  const rows = db.all(
    `SELECT ${SUMMARY_COLUMNS} FROM imports WHERE workspaceId = ? AND status <> 'preview'
     ORDER BY committedAt DESC, rowid DESC`,
    workspaceId,
  )
  return { rows: rows.map(toSummary), next: null }
}

export const listSheets = ({ db }, importId) =>
  db.all('SELECT name, rowCount FROM importSheets WHERE importId = ? ORDER BY sheetIndex', importId)

/** Returns every sheet of the import. Only the one at `sheetIndex` has its `rowsJson`. */
export function loadSheets({ db }, importId, sheetIndex) {
  const sheets = db.all(
    `SELECT name, problem, iif(sheetIndex = ?, rowsJson, NULL) AS rowsJson FROM importSheets
     WHERE importId = ? ORDER BY sheetIndex`,
    sheetIndex,
    importId,
  )
  if (!sheets[sheetIndex]) throw notFound('sheet')
  return sheets
}

/** Keeps the workspace's newest `count` previews, or its newest `count` finished imports. */
const pruneImports = ({ db, workspaceId }, { isPreview, count }) =>
  db.run(
    `DELETE FROM imports WHERE id IN (
       SELECT id FROM imports WHERE workspaceId = ? AND (status = 'preview') = ?
       ORDER BY committedAt DESC, rowid DESC LIMIT -1 OFFSET ?)`,
    workspaceId,
    Number(isPreview),
    count,
  )

const deleteExpiredPreviews = ({ db, now }) =>
  db.run(
    "DELETE FROM imports WHERE status = 'preview' AND createdAt < ?",
    toIso(now - PREVIEW_TTL_MS),
  )

export function insertImport(call, { id, fileName, options, previewRevision, sheets }) {
  const { db, workspaceId, at } = call
  db.run(
    `INSERT INTO imports (id, workspaceId, fileName, status, createdAt, previewRevision, options)
     VALUES (@id, @workspaceId, @fileName, 'preview', @at, @previewRevision, @options)`,
    { id, workspaceId, fileName, at, previewRevision, options: JSON.stringify(options) },
  )
  for (const [sheetIndex, sheet] of sheets.entries()) {
    db.run(
      `INSERT INTO importSheets (importId, sheetIndex, name, rowCount, problem, rowsJson)
       VALUES (@id, @sheetIndex, @name, @rowCount, @problem, @rowsJson)`,
      { ...sheet, id, sheetIndex },
    )
  }
  deleteExpiredPreviews(call)
  pruneImports(call, { isPreview: true, count: MAX_PREVIEW_COUNT })
}

export const saveOptions = ({ db }, id, { options, previewRevision }) =>
  db.run(
    'UPDATE imports SET options = ?, previewRevision = ? WHERE id = ?',
    JSON.stringify(options),
    previewRevision,
    id,
  )

export function markCommitted(call, id, { counts, undoLogJson }) {
  call.db.run(
    `UPDATE imports SET status = 'committed', committedAt = ?, counts = ?, undoLog = ? WHERE id = ?`,
    call.at,
    JSON.stringify(counts),
    undoLogJson,
    id,
  )
  call.db.run('DELETE FROM importSheets WHERE importId = ?', id)
  pruneImports(call, { isPreview: false, count: MAX_HISTORY_COUNT })
}

export const getUndoLog = ({ db }, id) =>
  JSON.parse(db.get('SELECT undoLog FROM imports WHERE id = ?', id).undoLog)

export const markUndone = ({ db }, id) =>
  db.run("UPDATE imports SET status = 'undone', undoLog = NULL WHERE id = ?", id)
