// Taking the data out.
import { workbookQuerySchema } from '../../rules/schemas/imports.js'
import { MINUTE } from '../../rules/time.js'
import { sendItemsCsv, sendWorkspaceWorkbook } from './actions.js'

const EXPORT_RATE_LIMIT = { windowMs: MINUTE, limit: 30, key: ({ userId }) => userId }

export const exportRoutes = [
  { path: '/exports/items.csv', send: sendItemsCsv },
  { path: '/exports/workspace.xlsx', query: workbookQuerySchema, send: sendWorkspaceWorkbook },
].map((route) => ({ ...route, method: 'get', access: 'member', limits: [EXPORT_RATE_LIMIT] }))
