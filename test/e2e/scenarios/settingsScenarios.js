// The scenarios in Settings and in the walkthrough.
import { openSheetWith, pressControl, waitForText } from './steps.js'

export const SETTINGS_SCENARIOS = [
  {
    screen: 'Team',
    path: '/team',
    views: { 'member menu': [openSheetWith(/sam@wildrose/)] },
  },
  { screen: 'DeleteAccount', path: '/delete-account' },
  {
    screen: 'Settings',
    path: '/settings',
    views: {
      CurrencySheet: [openSheetWith(/^Currency/)],
      'logo form': [openSheetWith(/^Logo/)],
      'password form': [openSheetWith('Change password')],
      'workspace deletion': [openSheetWith('Delete workspace')],
      'walkthrough step 1': [pressControl('Replay walkthrough'), waitForText('Step 1 of 4')],
      'walkthrough step 2': [pressControl('Next'), waitForText('Step 2 of 4')],
      'walkthrough step 3': [pressControl('Next'), waitForText('Step 3 of 4')],
      'walkthrough step 4': [pressControl('Next'), waitForText('Step 4 of 4')],
    },
  },
]
