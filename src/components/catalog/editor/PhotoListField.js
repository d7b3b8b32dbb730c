// A form field for an item's photos. The first photo is the cover.
import ImagePlus from 'lucide-react-native/icons/image-plus'
import Star from 'lucide-react-native/icons/star'
import Trash from 'lucide-react-native/icons/trash-2'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { LIMITS } from '../../../../rules/limits.js'
import { BORDER_WIDTH, RADIUS } from '../../../constants/sizes.js'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { useLayout } from '../../../hooks/useLayout.js'
import { usePalette } from '../../../hooks/usePalette.js'
import AppText from '../../common/AppText.js'
import { showMenu } from '../../common/dialogs.js'
import FieldContainer from '../../common/FieldContainer.js'
import Icon from '../../common/Icon.js'
import Photo from '../../common/Photo.js'
import Touchable from '../../common/Touchable.js'

const CELL_PADDING = 4

/** `onAddPhotos` is an async function that opens the picker and updates `value`. */
export default function PhotoListField({ value: photoUrls, onChange, onAddPhotos, error }) {
  const palette = usePalette()
  const { isTablet } = useLayout()
  const pickAction = useAsyncAction()
  const hasPhotos = photoUrls.length > 0
  const cellStyle = [styles.cell, isTablet ? styles.sixthWidth : styles.quarterWidth]

  function openPhotoMenu(photoIndex) {
    const otherUrls = photoUrls.filter((_, index) => index !== photoIndex)
    showMenu(photoIndex === 0 ? 'Cover photo' : `Photo ${photoIndex + 1}`, [
      photoIndex > 0 && {
        title: 'Use as cover',
        icon: Star,
        onPress: () => onChange([photoUrls[photoIndex], ...otherUrls]),
      },
      { title: 'Remove photo', icon: Trash, color: 'danger', onPress: () => onChange(otherUrls) },
    ])
  }

  return (
    <FieldContainer
      label={hasPhotos ? `Photos · ${photoUrls.length} of ${LIMITS.photosPerItem}` : 'Photos'}
      hint={hasPhotos && 'Tap a photo to make it the cover or remove it.'}
      error={error ?? pickAction.error?.message}
    >
      <View style={styles.grid}>
        {photoUrls.map((url, index) => (
          <Touchable
            key={index}
            label={index === 0 ? 'Photo 1, cover' : `Photo ${index + 1}`}
            onPress={() => openPhotoMenu(index)}
            style={cellStyle}
          >
            <Photo url={url} style={styles.tile} />
            {index === 0 && (
              <View style={[styles.coverBadge, { backgroundColor: palette.accentFill }]}>
                <AppText variant="label" color="onAccent" maxFontSizeMultiplier={1.2}>
                  Cover
                </AppText>
              </View>
            )}
          </Touchable>
        ))}
        {photoUrls.length < LIMITS.photosPerItem && (
          <Touchable
            label="Add photos"
            aria-busy={pickAction.isPending}
            onPress={() => pickAction.runAction(onAddPhotos)}
            style={hasPhotos ? cellStyle : [styles.cell, styles.fullWidth]}
          >
            <View style={[styles.tile, styles.addTile, { borderColor: palette.outline }]}>
              {pickAction.isPending ? (
                <ActivityIndicator aria-hidden color={palette.accent} />
              ) : (
                <Icon source={ImagePlus} color="accent" />
              )}
              <AppText variant="smallStrong" color="accent" align="center">
                {hasPhotos ? 'Add' : 'Add photos'}
              </AppText>
            </View>
          </Touchable>
        )}
      </View>
    </FieldContainer>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  quarterWidth: { width: '25%', aspectRatio: 1 },
  sixthWidth: { width: '16.66%', aspectRatio: 1 },
  fullWidth: { width: '100%', minHeight: 104 },
  tile: { flexGrow: 1, borderRadius: RADIUS.field },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
  },
  coverBadge: {
    position: 'absolute',
    top: 10,
    left: 10,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
  },
})
