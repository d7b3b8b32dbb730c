// One item in a ranking, with a bar for its share of the top score. `fraction` is 0 to 1.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { GAP } from '../../constants/sizes.js'
import { useLayout } from '../../hooks/useLayout.js'
import { usePalette } from '../../hooks/usePalette.js'
import { useRecord } from '../../hooks/useReplica.js'
import AppText from '../common/AppText.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'
import Touchable from '../common/Touchable.js'

export default function RankingRow({ row: { itemId, name, value, detail }, fraction, color }) {
  const navigation = useNavigation()
  const palette = usePalette()
  const { hasLargeText } = useLayout()
  const item = useRecord('items', itemId)
  const barWidth = `${Math.ceil(fraction * 100)}%`
  const content = (
    <>
      <Photo url={item?.photoUrls[0]} size={52} />
      <Stack fill gap={4}>
        <Stack row={!hasLargeText} gap={hasLargeText ? 0 : GAP}>
          <AppText variant="strong" numberOfLines={2} style={!hasLargeText && styles.name}>
            {item?.name ?? name}
          </AppText>
          <AppText variant="strong">{value}</AppText>
        </Stack>
        <View style={[styles.bar, { backgroundColor: palette.separator }]}>
          <View style={[styles.bar, { width: barWidth, backgroundColor: palette[color] }]} />
        </View>
        <AppText variant="small" color="muted">
          {detail}
        </AppText>
      </Stack>
    </>
  )

  // A deleted item has no screen to open.
  if (!item) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    )
  }
  return (
    <Touchable onPress={() => navigation.navigate('Item', { itemId })} style={styles.row}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  bar: { height: 5, borderRadius: 2.5 },
  name: { flex: 1 },
})
