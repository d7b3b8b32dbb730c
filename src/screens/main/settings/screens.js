// The stack screens in this directory, with their deep link paths.
import DeleteAccountScreen from './DeleteAccountScreen.js'
import SettingsMenuScreen from './SettingsMenuScreen.js'
import TeamScreen from './TeamScreen.js'

export const settingsScreens = [
  { name: 'Settings', path: 'settings', title: 'Settings', component: SettingsMenuScreen },
  { name: 'Team', path: 'team', title: 'Team', component: TeamScreen },
  {
    name: 'DeleteAccount',
    path: 'delete-account',
    title: 'Delete your account',
    component: DeleteAccountScreen,
  },
]
