// The stack screens in this directory, with their deep link paths.
import BulkPhotosScreen from './BulkPhotosScreen.js'
import CalendarFeedScreen from './CalendarFeedScreen.js'
import ExportScreen from './ExportScreen.js'
import ImportScreen from './ImportScreen.js'

export const importExportScreens = [
  { name: 'Import', path: 'import', title: 'Import a spreadsheet', component: ImportScreen },
  {
    name: 'BulkPhotos',
    path: 'bulk-photos',
    title: 'Add photos in bulk',
    component: BulkPhotosScreen,
  },
  { name: 'Export', path: 'export', title: 'Export', component: ExportScreen },
  {
    name: 'CalendarFeed',
    path: 'calendar-feed',
    title: 'Calendar feed',
    component: CalendarFeedScreen,
  },
]
