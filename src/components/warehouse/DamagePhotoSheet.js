// The photo of a damage report at full size.
import { StyleSheet } from 'react-native'
import { RADIUS } from '../../constants/sizes.js'
import Photo from '../common/Photo.js'
import Sheet from '../common/Sheet.js'

export default function DamagePhotoSheet({ report }) {
  return (
    <Sheet title="Damage" subtitle={report.note}>
      <Photo
        url={report.photoUrl}
        isFullSize
        contentFit="contain"
        label="Photo of the damage"
        style={styles.photo}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1, borderRadius: RADIUS.card } })
