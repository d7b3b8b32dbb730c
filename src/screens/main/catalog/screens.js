// The stack screens in this directory, with their deep link paths.
import CategoriesScreen from './CategoriesScreen.js'
import ItemEditorScreen from './ItemEditorScreen.js'
import ItemScreen from './ItemScreen.js'
import LocationScreen from './LocationScreen.js'
import LocationsScreen from './LocationsScreen.js'

export const catalogScreens = [
  { name: 'Item', path: 'items/:itemId', title: 'Item', component: ItemScreen },
  { name: 'ItemEditor', path: 'item-editor', title: 'Item editor', component: ItemEditorScreen },
  { name: 'Locations', path: 'locations', title: 'Locations', component: LocationsScreen },
  { name: 'Location', path: 'locations/:locationId', title: 'Location', component: LocationScreen },
  { name: 'Categories', path: 'categories', title: 'Categories', component: CategoriesScreen },
]
