// The tab navigator. On a tablet the tab bar is rendered by WorkspaceLayout as a rail.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { Platform, StyleSheet, View } from 'react-native'
import { useItemDraftRecovery } from '../hooks/useItemDraftRecovery.js'
import { useLayout } from '../hooks/useLayout.js'
import TabBar from './TabBar.js'
import { TAB_SCREENS } from './tabScreens.js'

const Tabs = createBottomTabNavigator()

// On web, inactive tabs stay in the DOM and would remain reachable by keyboard focus.
function TabContainer({ children }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web'
  return <View style={[styles.container, isHidden && styles.hidden]}>{children}</View>
}

const renderTabContainer = ({ children }) => <TabContainer>{children}</TabContainer>

export default function TabNavigator() {
  const { isTablet } = useLayout()
  useItemDraftRecovery()
  const renderTabBar = ({ state, navigation }) =>
    !isTablet && (
      <TabBar activeTab={state.routes[state.index].name} onSelectTab={navigation.navigate} />
    )
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={renderTabBar}
      screenLayout={renderTabContainer}
      screenOptions={{ headerShown: false }}
    >
      {TAB_SCREENS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  )
}

const styles = StyleSheet.create({ container: { flex: 1 }, hidden: { visibility: 'hidden' } })
