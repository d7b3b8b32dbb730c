// The four tab screens.
import Armchair from 'lucide-react-native/icons/armchair'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import House from 'lucide-react-native/icons/house'
import Theater from 'lucide-react-native/icons/theater'
import DashboardScreen from '../screens/main/DashboardScreen.js'
import PrerenderedTab from './PrerenderedTab.js'

export const TAB_SCREENS = [
  { name: 'Home', path: '', icon: House, component: DashboardScreen },
  { name: 'Catalog', path: 'catalog', icon: Armchair, component: PrerenderedTab },
  { name: 'Backdrops', path: 'backdrops', icon: Theater, component: PrerenderedTab },
  { name: 'Events', path: 'events', icon: CalendarDays, component: PrerenderedTab },
]
