// The tab navigator. On a tablet the tab bar is rendered by WorkspaceLayout as a rail.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { Platform } from 'react-native'
import { useItemDraftRecovery } from '../hooks/useItemDraftRecovery.js'
import { useLayout } from '../hooks/useLayout.js'
import ScreenLayout from './ScreenLayout.js'
import TabBar from './TabBar.js'
import { TAB_SCREENS } from './tabScreens.js'

const Tabs = createBottomTabNavigator()

const WEB_NAVIGATOR_PROPS = { backBehavior: 'fullHistory', detachInactiveScreens: false }

const renderScreenLayout = (props) => <ScreenLayout {...props} />

export default function TabNavigator() {
  const { isTablet } = useLayout()
  useItemDraftRecovery()
  const renderTabBar = ({ state, navigation }) =>
    !isTablet && (
      <TabBar activeTab={state.routes[state.index].name} onSelectTab={navigation.navigate} />
    )
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, lazy: false }}
      {...(Platform.OS === 'web' && WEB_NAVIGATOR_PROPS)}
    >
      {TAB_SCREENS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  )
}
