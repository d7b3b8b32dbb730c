// The selected record of a list tab: a detail pane in split view, otherwise a pushed screen.
import { useNavigation, useRoute } from '@react-navigation/native'
import { useCallback } from 'react'
import { useLayout } from './useLayout.js'

/** `paramName` is the route parameter that holds the id, on both the tab and `screenName`. */
export function useDetailSelection(screenName, paramName) {
  const navigation = useNavigation()
  const { params } = useRoute()
  const { isSplitView } = useLayout()
  const selectRecord = useCallback(
    (id) => {
      if (isSplitView) navigation.setParams({ [paramName]: id })
      else navigation.navigate(screenName, { [paramName]: id })
    },
    [navigation, isSplitView, screenName, paramName],
  )
  return { selectedId: isSplitView ? params?.[paramName] : undefined, selectRecord }
}
