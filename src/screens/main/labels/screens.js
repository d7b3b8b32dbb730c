// The stack screens in this directory, with their deep link paths.
import LabelsScreen from './LabelsScreen.js'
import ScannerScreen from './ScannerScreen.js'

export const labelScreens = [
  { name: 'Labels', path: 'labels', title: 'Labels', component: LabelsScreen },
  { name: 'Scanner', path: 'scan', title: 'Scan a label', component: ScannerScreen },
]
