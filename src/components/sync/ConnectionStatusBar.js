// A status line that shows the offline state and the number of unsent edits.
import { StyleSheet } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import { useConnection, useOutbox } from '../../hooks/useReplica.js'
import { formatCount, joinDetails } from '../../utils/text.js'
import AppText from '../common/AppText.js'

export default function ConnectionStatusBar() {
  const palette = usePalette()
  const isOnline = useConnection((state) => state.isOnline)
  const unsentCount = useOutbox((state) => state.entries.length)
  if (isOnline) return null
  return (
    <AppText
      variant="smallStrong"
      color="muted"
      align="center"
      style={[styles.bar, { backgroundColor: palette.raised }]}
    >
      {joinDetails('Offline', unsentCount > 0 && `${formatCount(unsentCount, 'edit')} waiting`)}
    </AppText>
  )
}

const styles = StyleSheet.create({ bar: { padding: 6 } })
