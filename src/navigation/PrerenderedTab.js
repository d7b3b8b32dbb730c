// A lazy tab that React renders in idle time before its first visit. No effect runs until that visit.
import { useIsFocused } from '@react-navigation/native'
import { Activity, useState } from 'react'
import { usePalette } from '../hooks/usePalette.js'
import LazyScreen from './LazyScreen.js'
import { useLazyScreenStore } from './lazyScreenStore.js'

export default function PrerenderedTab({ navigation, route }) {
  const isFocused = useIsFocused()
  const isLoaded = useLazyScreenStore((state) => state.lazyExports !== null)
  const { scheme } = usePalette()
  const [firstVisitScheme, setFirstVisitScheme] = useState(null)
  const isVisited = firstVisitScheme !== null
  if (isFocused && !isVisited) setFirstVisitScheme(scheme)
  if (!isVisited && !isLoaded) return null

  return (
    // In a hidden Activity, React 19.2 skips nested consumers of a changed context. The key remounts them.
    <Activity key={firstVisitScheme ?? scheme} mode={isVisited ? 'visible' : 'hidden'}>
      <LazyScreen navigation={navigation} route={route} />
    </Activity>
  )
}
