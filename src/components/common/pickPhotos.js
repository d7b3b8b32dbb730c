// Prompts for camera or gallery photos and stores them on the device until they are uploaded.
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { Linking } from 'react-native'
import { capturePhoto, resizePhoto, selectGalleryPhotos } from '../../services/photoPicker.js'
import { createLocalPhotoName } from '../../services/placeholders.js'
import { showToast } from '../../store/toastStore.js'
import { formatCount } from '../../utils/text.js'
import { confirmAction, showMenu } from './dialogs.js'

/** Returns a local photo name, which any request body may use as a photo URL. */
export async function storeLocalPhoto({ localPhotoStorage, generateId }, sourceUri) {
  const fileName = createLocalPhotoName(generateId())
  await localPhotoStorage.savePhoto(fileName, await resizePhoto(sourceUri))
  return fileName
}

async function explainDeniedPermission() {
  const shouldOpenSettings = await confirmAction({
    title: 'Festoon can’t use the camera',
    message:
      'It needs your permission to photograph your decor. Allow it in Settings, choose from the gallery, or save without photos.',
    confirmTitle: 'Open Settings',
    cancelTitle: 'Not now',
  })
  if (shouldOpenSettings) await Linking.openSettings()
}

/** Returns up to `maxCount` local photo names. An unreadable image is skipped with a toast. */
export async function pickPhotos(services, maxCount) {
  const assets = await showMenu(maxCount > 1 ? 'Add photos' : 'Add a photo', [
    { title: 'Take a photo', icon: Camera, onPress: capturePhoto },
    { title: 'Choose from gallery', icon: Images, onPress: () => selectGalleryPhotos(maxCount) },
  ])
  if (assets === null) await explainDeniedPermission()
  if (!assets) return []
  if (assets.length > maxCount) {
    showToast(
      `There was room for ${formatCount(maxCount, 'more photo')}, so the rest were left out.`,
    )
  }

  const fileNames = []
  for (const { uri } of assets.slice(0, maxCount)) {
    try {
      fileNames.push(await storeLocalPhoto(services, uri))
    } catch {
      showToast('A picture could not be read, so it was left out.')
    }
  }
  return fileNames
}
