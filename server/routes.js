// The route table: every route of the API, as data that tests can walk.
import { accountRoutes } from './accounts/routes.js'
import { backdropRoutes } from './backdrops/routes.js'
import { calendarRoutes } from './calendar/routes.js'
import { catalogRoutes } from './catalog/routes.js'
import { eventRoutes } from './events/routes.js'
import { exportRoutes } from './exports/routes.js'
import { importRoutes } from './imports/routes.js'
import { insightRoutes } from './insights/routes.js'
import { photoRoutes } from './photos/routes.js'
import { pullRoutes } from './pulls/routes.js'
import { receiptRoutes } from './receipts/routes.js'
import { reminderRoutes } from './reminders/routes.js'
import { returnRoutes } from './returns/routes.js'
import { syncRoutes } from './sync/routes.js'
import { workspaceRoutes } from './workspaces/routes.js'

export const routes = [
  { method: 'get', path: '/health', access: 'public', handle: () => ({ ok: true }) },
  ...syncRoutes,
  ...eventRoutes,
  ...returnRoutes,
  ...catalogRoutes,
  ...backdropRoutes,
  ...receiptRoutes,
  ...pullRoutes,
  ...calendarRoutes,
  ...exportRoutes,
  ...importRoutes,
  ...insightRoutes,
  ...photoRoutes,
  ...reminderRoutes,
  ...accountRoutes,
  ...workspaceRoutes,
]
