// Creating and changing backdrops. A backdrop holds no stock until it is deployed.
import { randomUUID } from 'node:crypto'
import { requireStockItems } from '../catalog/itemQueries.js'
import { requirePhotos } from '../photos/queries.js'
import { backdrops, saveBackdrop } from './queries.js'

export function changeBackdrop(call, backdrop, changes) {
  requirePhotos(call, [changes.coverUrl])
  requireStockItems(call, changes.lines?.map((line) => line.itemId) ?? [])
  saveBackdrop(call, { ...backdrop, ...changes })
  return backdrops.find(call, backdrop.id)
}

export const createBackdrop = (call, fields) =>
  changeBackdrop(call, { id: randomUUID(), coverUrl: null, notes: '', lines: [] }, fields)
