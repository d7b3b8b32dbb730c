// Renders the route's component from lazyScreens.js. Unlike React.lazy, it can retry a failed download.
import { memo } from 'react'
import ScreenPlaceholder from '../components/recovery/ScreenPlaceholder.js'
import { loadLazyScreens, useLazyScreenStore } from './lazyScreenStore.js'
import { STACK_SCREENS } from './stackScreens.js'

function LazyScreen({ navigation, route }) {
  const { lazyExports, hasFailed } = useLazyScreenStore()
  if (lazyExports) {
    const ScreenComponent = lazyExports[route.name]
    return <ScreenComponent navigation={navigation} route={route} />
  }

  const stackScreen = STACK_SCREENS.find(({ name }) => name === route.name)
  return (
    <ScreenPlaceholder
      title={stackScreen?.title ?? route.name}
      isTabRoot={!stackScreen}
      hasFailed={hasFailed}
      onRetry={loadLazyScreens}
    />
  )
}

export default memo(LazyScreen)
