// The stack screens in this directory, with their deep link paths.
import BackdropEditorScreen from './BackdropEditorScreen.js'
import BackdropScreen from './BackdropScreen.js'

export const backdropScreens = [
  { name: 'Backdrop', path: 'backdrops/:backdropId', title: 'Backdrop', component: BackdropScreen },
  {
    name: 'BackdropEditor',
    path: 'backdrop-editor',
    title: 'Backdrop editor',
    component: BackdropEditorScreen,
  },
]
