// The stack screens in this directory, with their deep link paths.
import CheckInScreen from './CheckInScreen.js'

export const warehouseScreens = [
  {
    name: 'CheckIn',
    path: 'events/:eventId/check-in',
    title: 'Check in',
    component: CheckInScreen,
  },
]
