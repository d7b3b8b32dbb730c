// The stack screens in this directory, with their deep link paths.
import EventEditorScreen from './EventEditorScreen.js'
import EventHistoryScreen from './EventHistoryScreen.js'
import EventScreen from './EventScreen.js'

export const eventScreens = [
  { name: 'Event', path: 'events/:eventId', title: 'Event', component: EventScreen },
  {
    name: 'EventEditor',
    path: 'event-editor',
    title: 'Event editor',
    component: EventEditorScreen,
  },
  {
    name: 'EventHistory',
    path: 'events/:eventId/history',
    title: 'History',
    component: EventHistoryScreen,
  },
]
