// Uploading a spreadsheet and correcting its preview. Neither changes the catalog.
import { randomUUID } from 'node:crypto'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { cleanLine, truncateText } from '../../rules/imports/cellText.js'
import { resolveLayout } from '../../rules/imports/layout.js'
import { createRowParser } from '../../rules/imports/parseRows.js'
import { planImport } from '../../rules/imports/planImport.js'
import { buildPreview, findBlockingProblem } from '../../rules/imports/preview.js'
import { LIMITS } from '../../rules/limits.js'
import { Refusal } from '../../rules/refusal.js'
import { getLastRevision } from '../sync/queries.js'
import { mapInSlices } from '../timeSlicing.js'
import { cacheAnalysis } from './analysisCache.js'
import { iterateCatalogItems, loadCatalog } from './catalogQueries.js'
import { createSizeError } from './parser/errors.js'
import { parseUpload } from './parseUpload.js'
import { findImport, insertImport, listSheets, loadSheets, saveOptions } from './queries.js'

export function findUncommittedImport(call) {
  const record = findImport(call, call.params.id)
  if (record.status === 'preview') return record
  throw new Refusal('already_committed', 'This import is finished. Choose the file again.')
}

/** A new sheet resets the header row and the fields, and a new header row resets the fields. */
export function mergeOptions(options, corrections) {
  const isChanged = (key) => corrections[key] !== undefined && corrections[key] !== options[key]
  if (isChanged('sheetIndex')) return corrections
  if (isChanged('headerRowNumber')) return { ...options, fields: undefined, ...corrections }
  return { ...options, ...corrections }
}

/** Plans the import of `sheets[options.sheetIndex]` outside the write lock, yielding between stages. */
export async function analyzeSheet(call, sheets, options) {
  const sheet = sheets[options.sheetIndex]
  if (sheet.problem) throw createSizeError(sheet.problem)
  const rows = JSON.parse(sheet.rowsJson)
  const layout = resolveLayout(rows, options, sheets.length > 1 ? sheet.name : undefined)
  await yieldToEventLoop()
  const parsedRows = await mapInSlices(
    layout.dataRows,
    createRowParser(layout, options.decimalMark),
  )
  // The revision is read first, so a write between the slices makes the commit plan again.
  const catalogRevision = getLastRevision(call)
  const catalog = loadCatalog(call, await mapInSlices(iterateCatalogItems(call), (item) => item))
  await yieldToEventLoop()
  const plan = planImport(parsedRows, catalog, randomUUID)
  await yieldToEventLoop()
  const blockingProblem = findBlockingProblem(layout, plan)
  return { rows, layout, parsedRows, plan, blockingProblem, catalogRevision }
}

async function previewSheet(call, importId, sheets, options) {
  const { rows, layout, ...analysis } = await analyzeSheet(call, sheets, options)
  cacheAnalysis(importId, options, analysis)
  const otherSheetNames = sheets.toSpliced(options.sheetIndex, 1).map((sheet) => sheet.name)
  const preview = buildPreview({ rows, layout, otherSheetNames, ...analysis })
  return { options, previewRevision: analysis.catalogRevision, preview }
}

const buildResponse = (call, { id, fileName }, { options, preview }) => ({
  id,
  fileName,
  sheets: listSheets(call, id),
  sheetIndex: options.sheetIndex,
  decimalMark: options.decimalMark ?? null,
  ...preview,
})

export async function prepareUpload(call) {
  const { sheets, sheetIndex } = await parseUpload(call.file.buffer)
  const id = randomUUID()
  return { id, sheets, ...(await previewSheet(call, id, sheets, { sheetIndex })) }
}

export function createImport(call) {
  const fileName = truncateText(cleanLine(call.file.originalname), LIMITS.shortText)
  const record = { ...call.prepared, fileName }
  insertImport(call, record)
  return buildResponse(call, record, call.prepared)
}

export function prepareCorrections(call) {
  const record = findUncommittedImport(call)
  const options = mergeOptions(record.options, call.body)
  return previewSheet(call, record.id, loadSheets(call, record.id, options.sheetIndex), options)
}

export function correctImport(call) {
  const record = findUncommittedImport(call)
  saveOptions(call, record.id, call.prepared)
  return buildResponse(call, record, call.prepared)
}
