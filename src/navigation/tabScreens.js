// The four tab screens.
import Armchair from 'lucide-react-native/icons/armchair'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import House from 'lucide-react-native/icons/house'
import Theater from 'lucide-react-native/icons/theater'
import BackdropsScreen from '../screens/main/backdrops/BackdropsScreen.js'
import CatalogScreen from '../screens/main/catalog/CatalogScreen.js'
import EventsScreen from '../screens/main/events/EventsScreen.js'
import HomeScreen from '../screens/main/HomeScreen.js'

export const TAB_SCREENS = [
  { name: 'Home', path: '', icon: House, component: HomeScreen },
  { name: 'Catalog', path: 'catalog', icon: Armchair, component: CatalogScreen },
  { name: 'Backdrops', path: 'backdrops', icon: Theater, component: BackdropsScreen },
  { name: 'Events', path: 'events', icon: CalendarDays, component: EventsScreen },
]
