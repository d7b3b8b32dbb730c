// The four tab screens.
import Armchair from 'lucide-react-native/icons/armchair'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import House from 'lucide-react-native/icons/house'
import Theater from 'lucide-react-native/icons/theater'
import DashboardScreen from '../screens/main/DashboardScreen.js'
import LazyScreen from './LazyScreen.js'

export const TAB_SCREENS = [
  { name: 'Home', path: '', icon: House, component: DashboardScreen },
  { name: 'Catalog', path: 'catalog', icon: Armchair, component: LazyScreen },
  { name: 'Backdrops', path: 'backdrops', icon: Theater, component: LazyScreen },
  { name: 'Events', path: 'events', icon: CalendarDays, component: LazyScreen },
]
