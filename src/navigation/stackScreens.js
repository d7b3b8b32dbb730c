// Every screen that is pushed over the tabs. Each entry is `{ name, path, title, component }`.
import { backdropScreens } from '../screens/main/backdrops/screens.js'
import { billingScreens } from '../screens/main/billing/screens.js'
import { catalogScreens } from '../screens/main/catalog/screens.js'
import { eventScreens } from '../screens/main/events/screens.js'
import { importExportScreens } from '../screens/main/importExport/screens.js'
import { labelScreens } from '../screens/main/labels/screens.js'
import { searchScreens } from '../screens/main/search/screens.js'
import { settingsScreens } from '../screens/main/settings/screens.js'
import { syncScreens } from '../screens/main/sync/screens.js'
import { warehouseScreens } from '../screens/main/warehouse/screens.js'

export const STACK_SCREENS = [
  ...catalogScreens,
  ...searchScreens,
  ...backdropScreens,
  ...eventScreens,
  ...warehouseScreens,
  ...labelScreens,
  ...billingScreens,
  ...importExportScreens,
  ...settingsScreens,
  ...syncScreens,
]
