// The scenarios in the catalog.
import { fillField, openSheetWith, pressControl, setOffline, waitForText } from './steps.js'

export const CATALOG_SCENARIOS = [
  {
    screen: 'Catalog',
    path: '/catalog',
    views: {
      DateRangeSheet: [openSheetWith(/^Check a date/)],
      CategoryFilterSheet: [openSheetWith('Category')],
      LocationFilterSheet: [openSheetWith('Aisle')],
      MenuSheet: [openSheetWith('Catalog menu')],
      'other catalog layout': [pressControl(/^Show as a/)],
      'item selection': [pressControl('Select'), pressControl('Select all')],
      OptionSheet: [openSheetWith('Move')],
      'no search results': [
        pressControl('Done'),
        fillField('Search catalog', 'zzzz'),
        waitForText('No items match'),
      ],
    },
  },
  {
    screen: 'Item',
    path: '/items/{Gold moon arch}',
    views: {
      PhotoSheet: [openSheetWith(/^Enlarge photo 1/)],
      ReserveItemSheet: [openSheetWith('Reserve for event')],
    },
  },
  {
    screen: 'ItemEditor',
    path: '/item-editor?itemId={Gold moon arch}',
    views: {
      'photo menu': [openSheetWith('Photo 2')],
      'location dropdown': [openSheetWith(/^Location/, 'combobox')],
      BlockingEventsSheet: [openSheetWith('Delete item')],
    },
  },
  {
    screen: 'Locations',
    path: '/locations',
    views: { 'location menu': [openSheetWith(/^Menu for/)] },
  },
  { screen: 'Location', path: '/locations/{A1}' },
  {
    screen: 'Categories',
    path: '/categories',
    views: { FormSheet: [openSheetWith(/^Rename/)], ConfirmSheet: [openSheetWith(/^Delete/)] },
  },
  {
    screen: 'RelatedWords',
    path: '/related-words',
    views: { SynonymGroupSheet: [openSheetWith('New group')] },
  },
  { screen: 'PendingEdits', path: '/unsent-edits' },
  {
    screen: 'ItemEditor',
    path: '/item-editor',
    views: {
      'field errors': [pressControl('Save')],
      'unsent edit': [
        setOffline(true),
        fillField('Name', 'Copper easel'),
        fillField('Quantity owned', '2'),
        fillField('Rental price', '25'),
        pressControl('Save'),
        pressControl(/1 edit/),
        waitForText('Waiting'),
      ],
    },
  },
]
