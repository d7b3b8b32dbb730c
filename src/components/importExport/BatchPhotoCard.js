// One photo of a batch, with the item that it will be added to.
import { StyleSheet, View } from 'react-native'
import { LIMITS } from '../../../rules/limits.js'
import { GAP } from '../../constants/sizes.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'

const TAGS_BY_STATUS = {
  unassigned: { title: 'No match', color: 'caution' },
  leftOut: { title: 'Left out', color: 'subtle' },
  full: { title: `Has ${LIMITS.photosPerItem} already`, color: 'danger' },
  existing: { title: 'Matched', color: 'positive' },
  new: { title: 'New item', color: 'accent' },
}
const AMBIGUOUS_TAG = { title: 'Several match', color: 'caution' }

export default function BatchPhotoCard({ row, onPress }) {
  const isAmbiguous = row.status === 'unassigned' && row.matchCount > 1
  const tag = isAmbiguous ? AMBIGUOUS_TAG : TAGS_BY_STATUS[row.status]
  const title = row.itemName ?? 'Tap to choose'
  return (
    <View style={styles.cell}>
      <Card
        noPadding
        label={`${tag.title}, ${title}, ${row.fileName || 'Photo'}`}
        onPress={onPress}
        style={styles.card}
      >
        <Photo url={row.photoName} style={[styles.photo, row.isLeftOut && styles.dimmed]} />
        <Stack gap={3} style={styles.caption}>
          <Tag {...tag} />
          <AppText variant="strong" color={row.itemName ? 'foreground' : 'muted'} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" color="subtle" numberOfLines={1} ellipsizeMode="middle">
            {row.fileName}
          </AppText>
        </Stack>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: GAP / 2 },
  card: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  dimmed: { opacity: 0.3 },
  caption: { padding: 12 },
})
