// A lazy tab that React renders in idle time before its first visit. No effect runs until that visit.
import { useIsFocused } from '@react-navigation/native'
import { Activity, useState } from 'react'
import LazyScreen from './LazyScreen.js'
import { useLazyScreenStore } from './lazyScreenStore.js'

export default function PrerenderedTab({ navigation, route }) {
  const isFocused = useIsFocused()
  const isLoaded = useLazyScreenStore((state) => state.lazyExports !== null)
  const [isVisited, setIsVisited] = useState(isFocused)
  if (isFocused && !isVisited) setIsVisited(true)
  if (!isVisited && !isLoaded) return null

  return (
    <Activity mode={isVisited ? 'visible' : 'hidden'}>
      <LazyScreen navigation={navigation} route={route} />
    </Activity>
  )
}
