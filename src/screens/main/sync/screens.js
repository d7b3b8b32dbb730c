// The stack screens in this directory, with their deep link paths.
import PendingEditsScreen from './PendingEditsScreen.js'

export const syncScreens = [
  {
    name: 'PendingEdits',
    path: 'unsent-edits',
    title: 'Unsent edits',
    component: PendingEditsScreen,
  },
]
