// The stack screens in this directory, with their deep link paths.
import CheckInScreen from './CheckInScreen.js'
import PullListScreen from './PullListScreen.js'
import PutAwayScreen from './PutAwayScreen.js'
import RepairsScreen from './RepairsScreen.js'

export const warehouseScreens = [
  {
    name: 'PullList',
    path: 'events/:eventId/pull-list',
    title: 'Pull list',
    component: PullListScreen,
  },
  {
    name: 'CheckIn',
    path: 'events/:eventId/check-in',
    title: 'Check in',
    component: CheckInScreen,
  },
  {
    name: 'PutAway',
    path: 'events/:eventId/put-away',
    title: 'Put away',
    component: PutAwayScreen,
  },
  { name: 'Repairs', path: 'repairs', title: 'Missing and in repair', component: RepairsScreen },
]
