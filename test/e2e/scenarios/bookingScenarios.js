// The scenarios on Home, in Backdrops and in Events.
import { fillField, openSheetWith, pressControl, waitForText } from './steps.js'

export const BOOKING_SCENARIOS = [
  { screen: 'Home', path: '/', views: { ReturnsSheet: [openSheetWith('Returns')] } },
  { screen: 'Backdrops', path: '/backdrops' },
  {
    screen: 'Backdrop',
    path: '/backdrops/{Golden hour arch}',
    views: { EventPickerSheet: [openSheetWith('Deploy to event')] },
  },
  { screen: 'BackdropEditor', path: '/backdrop-editor?backdropId={Golden hour arch}' },
  { screen: 'Events', path: '/events?eventId={Museum centenary gala}' },
  { screen: 'EventEditor', path: '/event-editor?eventId={Museum centenary gala}' },
  { screen: 'EventHistory', path: '/events/{Symphony patrons’ gala}/history' },
  {
    screen: 'Event',
    path: '/events/{Anika’s mehndi night}',
    views: {
      ShortLinesSheet: [openSheetWith('Fix')],
      'event menu': [openSheetWith('More actions')],
      BackdropPickerSheet: [openSheetWith('Deploy backdrop')],
      LineEditorSheet: [openSheetWith(/\d ×/)],
      ItemPickerSheet: [openSheetWith('Add items'), pressControl(/^Add Arched panel/)],
      ConflictSheet: [
        openSheetWith('Add items'),
        pressControl(/^Add Arched panel/),
        fillField(/^Arched panel.* quantity$/, '9'),
        pressControl('Reserve 1 item'),
        waitForText(/^Nothing has been saved/),
      ],
    },
  },
]
