// One photo, uncropped. `label` is the accessibility label.
import { StyleSheet } from 'react-native'
import Photo from './Photo.js'
import Sheet from './Sheet.js'

export default function PhotoSheet({ title, subtitle, url, label = title }) {
  return (
    <Sheet title={title} subtitle={subtitle} scrollable={false}>
      <Photo url={url} isFullSize contentFit="contain" label={label} style={styles.photo} />
    </Sheet>
  )
}

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: 'transparent' } })
