// The stack over the tabs. It runs the sync loop and waits for the initial sync.
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Platform } from 'react-native'
import { useRecords } from '../hooks/useReplica.js'
import { useSyncLoop } from '../hooks/useSyncLoop.js'
import InitialSyncScreen from '../screens/main/InitialSyncScreen.js'
import LazyScreen from './LazyScreen.js'
import NavigationRoot from './NavigationRoot.js'
import ScreenLayout from './ScreenLayout.js'
import SearchPreloader from './SearchPreloader.js'
import { STACK_SCREENS } from './stackScreens.js'
import TabNavigator from './TabNavigator.js'
import { TAB_SCREENS } from './tabScreens.js'
import WorkspaceLayout from './WorkspaceLayout.js'

const NativeStack = createNativeStackNavigator()

const getPathsByName = (screens) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]))

const LINKING = {
  prefixes: ['festoon://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getPathsByName(TAB_SCREENS) }, ...getPathsByName(STACK_SCREENS) },
  },
}

// 'transparentModal' keeps covered screens laid out, so that ScreenLayout can hide them.
const WEB_NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
}

const renderLayout = (props) => <WorkspaceLayout {...props} />
const renderScreenLayout = (props) => <ScreenLayout {...props} />

export default function WorkspaceNavigator() {
  const isReady = useRecords((state) => state.isReady)
  useSyncLoop()
  if (!isReady) return <InitialSyncScreen />
  return (
    <NavigationRoot linking={LINKING}>
      <NativeStack.Navigator
        layout={renderLayout}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
        {...(Platform.OS === 'web' && WEB_NAVIGATOR_PROPS)}
      >
        <NativeStack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREENS.map(({ name, title }) => (
          <NativeStack.Screen key={name} name={name} component={LazyScreen} options={{ title }} />
        ))}
      </NativeStack.Navigator>
      <SearchPreloader />
    </NavigationRoot>
  )
}
