// Builds spreadsheets, imports them and reads the resulting catalog.
import { readFileSync } from 'node:fs'
import Papa from 'papaparse'
import writeExcelFile from 'write-excel-file/node'
import { pathOf } from '../../rules/locations.js'
import { formWith } from './uploads.js'

const getSampleUrl = (name) => new URL(`../fixtures/imports/${name}.csv`, import.meta.url)

export const readSample = (name) => readFileSync(getSampleUrl(name))

export const parseCsv = (text) => Papa.parse(text.trimEnd()).data

// As in a spreadsheet, text that is a plain number is stored as a number.
const toWorkbookCell = (cell) => (/^\d+(\.\d+)?$/.test(cell) ? Number(cell) : cell || null)

/** `rowsBySheetName` maps each sheet's name to its rows of cells. */
export function buildWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((cells) => cells.map(toWorkbookCell)),
  }))
  return writeExcelFile(sheets).toBuffer()
}

export const uploadFile = (user, contents) =>
  user.send('post', '/imports', formWith(contents, 'stock.csv'))

export const previewFile = (user, contents) =>
  user.post('/imports', formWith(contents, 'stock.csv'))

export async function importFile(user, contents, corrections = {}) {
  const preview = await previewFile(user, contents)
  return { preview, ...(await user.post(`/imports/${preview.id}/commit`, corrections)) }
}

export async function listRecords(user, path, after = 0) {
  const { rows, next } = await user.get(`${path}?after=${after}`)
  return next ? [...rows, ...(await listRecords(user, path, next))] : rows
}

/** Returns the items in creation order, with their `category` name and `location` path. */
export async function listItems(user) {
  const indexRecords = async (path) =>
    new Map((await listRecords(user, path)).map((record) => [record.id, record]))
  const categories = await indexRecords('/categories')
  const locations = await indexRecords('/locations')
  return (await listRecords(user, '/items')).map((item) => ({
    ...item,
    category: categories.get(item.categoryId)?.name ?? '',
    location: pathOf(locations, item.locationId),
  }))
}

const IMPORTED_FIELDS = `name description category location qtyOwned rentalPrice replacementCost
  turnaroundHours tags`.split(/\s+/)

/** Returns the values of `fields` for each item. The default is every field that a file can carry. */
export const listItemValues = async (user, fields = IMPORTED_FIELDS) =>
  (await listItems(user)).map((item) => fields.map((field) => item[field]))

export async function downloadExport(server, user, path) {
  const response = await fetch(`${server.url}/api/v1/exports/${path}`, {
    headers: { Authorization: `Bearer ${user.token}` },
  })
  if (!response.ok) throw new Error(`GET /exports/${path} returned status ${response.status}`)
  return Buffer.from(await response.arrayBuffer())
}
