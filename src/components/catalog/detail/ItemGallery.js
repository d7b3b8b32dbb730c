// An item's photos: a swipeable pager with thumbnails. Pressing a photo shows it uncropped.
import { useRef, useState } from 'react'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'
import { COVER_PHOTO_HEIGHTS, MIN_TOUCH_SIZE, RADIUS } from '../../../constants/sizes.js'
import { useLayout } from '../../../hooks/useLayout.js'
import { usePalette } from '../../../hooks/usePalette.js'
import { openSheet } from '../../../store/sheetStore.js'
import Photo from '../../common/Photo.js'
import PhotoSheet from '../../common/PhotoSheet.js'
import Stack from '../../common/Stack.js'
import Touchable from '../../common/Touchable.js'

export default function ItemGallery({ item }) {
  const palette = usePalette()
  const pagerRef = useRef(null)
  const [pageWidth, setPageWidth] = useState(0)
  const [pageIndex, setPageIndex] = useState(0)
  const height = useLayout().isTablet ? COVER_PHOTO_HEIGHTS.tablet : COVER_PHOTO_HEIGHTS.phone
  const { name, photoUrls } = item

  const handleScroll = ({ nativeEvent }) =>
    setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))

  // On rotation a native ScrollView keeps its offset, which then lies between two pages.
  const realignPager = () =>
    pagerRef.current.scrollTo({ x: pageIndex * pageWidth, animated: false })

  return (
    <Stack gap={8}>
      <View
        style={[styles.pager, { height }]}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
      >
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={handleScroll}
          onContentSizeChange={Platform.OS === 'web' ? undefined : realignPager}
        >
          {photoUrls.map((url, index) => (
            <Touchable
              key={index}
              label={`Enlarge photo ${index + 1} of ${photoUrls.length}`}
              onPress={() => openSheet(PhotoSheet, { title: name, url })}
            >
              <Photo url={url} isFullSize style={{ width: pageWidth, height }} />
            </Touchable>
          ))}
        </ScrollView>
      </View>
      {photoUrls.length > 1 && (
        <Stack row wrap gap={4}>
          {photoUrls.map((url, index) => (
            <Touchable
              key={index}
              label={`Show photo ${index + 1}`}
              aria-current={index === pageIndex}
              onPress={() => pagerRef.current.scrollTo({ x: index * pageWidth })}
              style={[styles.thumbnail, index === pageIndex && { borderColor: palette.accentFill }]}
            >
              <Photo url={url} size={MIN_TOUCH_SIZE} />
            </Touchable>
          ))}
        </Stack>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  pager: { borderRadius: RADIUS.card, overflow: 'hidden' },
  thumbnail: { padding: 2, borderWidth: 2, borderRadius: RADIUS.card, borderColor: 'transparent' },
})
