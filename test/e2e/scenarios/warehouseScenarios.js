// The scenarios in the warehouse.
import { choosePhotos, fillField, openSheetWith, pressControl, waitForText } from './steps.js'

export const WAREHOUSE_SCENARIOS = [
  {
    screen: 'PullList',
    path: '/events/{Museum centenary gala}/pull-list',
    views: { QuantitySheet: [openSheetWith(/^Change the number pulled/)] },
  },
  {
    screen: 'CheckIn',
    path: '/events/{Okafor & Hale wedding}/check-in',
    views: {
      'damage report': [
        fillField('Find an item', 'chiavari'),
        fillField(/^Missing, .*chiavari/i, '30'),
        fillField(/^Damaged, .*chiavari/i, '2'),
        openSheetWith(/^Note and photo/),
      ],
      'damage options': [
        openSheetWith(/^Note and photo/),
        pressControl('Add photo'),
        choosePhotos('Choose from gallery', ['crack.jpg']),
        waitForText('Change photo'),
        pressControl('Done'),
        (page) => page.getByRole('dialog').waitFor({ state: 'hidden' }),
      ],
      AffectedEventsSheet: [
        fillField('Find an item', ''),
        pressControl('All back'),
        openSheetWith('Save'),
      ],
      'saved check-in': [waitForText('Event returned')],
      CorrectionSheet: [openSheetWith(/^Correct /)],
    },
  },
  { screen: 'PutAway', path: '/events/{Okafor & Hale wedding}/put-away' },
  {
    screen: 'Repairs',
    path: '/repairs?eventId={Okafor & Hale wedding}',
    views: {
      'damage photo': [openSheetWith('View the damage photo')],
      IncidentSheet: [openSheetWith(/^Write off/)],
    },
  },
  {
    screen: 'Labels',
    path: '/labels?itemIds={Gold moon arch}&locationIds={A1}',
    views: {
      ItemSelectionSheet: [openSheetWith(/^Items/)],
      LocationSelectionSheet: [openSheetWith(/^Locations/)],
    },
  },
  { screen: 'Scanner', path: '/scan' },
]
