// The scenarios in import and export.
import { readSample } from '../../support/imports.js'
import { chooseFiles, choosePhotos, openSheetWith, pressControl, waitForText } from './steps.js'

const SPREADSHEET = {
  name: 'stock.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(readSample('kept-by-hand')),
}

export const IMPORT_SCENARIOS = [
  {
    screen: 'Import',
    path: '/import',
    views: {
      'import columns': [chooseFiles('Choose a file', SPREADSHEET), waitForText('Review the rows')],
      'import review': [pressControl('Review the rows'), waitForText(/^Import \d+ items/)],
      'import result': [pressControl(/^Import \d+ items/), waitForText('See the catalog')],
    },
  },
  {
    screen: 'BulkPhotos',
    path: '/bulk-photos',
    views: {
      'photo batch': [
        choosePhotos('Choose photos', ['gold-moon-arch.jpg', 'IMG_2041.jpg']),
        waitForText('No match'),
      ],
      PhotoTargetSheet: [openSheetWith(/IMG_2041/), pressControl('Choose an item')],
    },
  },
  { screen: 'Export', path: '/export' },
  {
    screen: 'CalendarFeed',
    path: '/calendar-feed',
    views: { 'calendar link': [pressControl('Create my link'), waitForText('Copy link')] },
  },
]
