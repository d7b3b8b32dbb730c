// Camera and gallery access, and resizing to a JPEG of at most LIMITS.photoEdge pixels.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { Platform } from 'react-native'
import { LIMITS } from '../../rules/limits.js'

const JPEG_QUALITY = 0.85

/** Returns an array of `{ uri, fileName }`, or null when the camera permission is denied. */
export async function capturePhoto() {
  // On web the picker must open synchronously from the press, and prompts for permission itself.
  if (Platform.OS !== 'web') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    if (!granted) return null
  }
  const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })
  return assets ?? []
}

/** Returns an array of `{ uri, fileName }`. The system picker requires no permission. */
export async function selectGalleryPhotos(maxCount) {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  })
  return assets ?? []
}

/** Returns the URI of a JPEG. Small photos are re-encoded too, because iOS may supply HEIC. */
export async function resizePhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri)
  let original
  let resized
  try {
    // The rendered dimensions include the EXIF orientation; the picker's dimensions may not.
    original = await context.renderAsync()
    if (Math.max(original.width, original.height) > LIMITS.photoEdge) {
      const longEdge = original.width >= original.height ? 'width' : 'height'
      context.resize({ [longEdge]: LIMITS.photoEdge })
      resized = await context.renderAsync()
    }
    const image = resized ?? original
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    return uri
  } finally {
    resized?.release()
    original?.release()
    context.release()
  }
}
