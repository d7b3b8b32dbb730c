import { STACK_SCREENS } from '../../src/navigation/stackScreens.js'
import { TAB_SCREENS } from '../../src/navigation/tabScreens.js'
import * as lazyExports from '../../src/screens/main/lazyScreens.js'

test('lazyScreens.js exports a component for every route except Home', () => {
  const routeNames = [...TAB_SCREENS, ...STACK_SCREENS].map(({ name }) => name)
  const { preloadItemSearch, ...componentsByName } = lazyExports
  expect(['Home', ...Object.keys(componentsByName)].sort()).toEqual(routeNames.sort())
})
