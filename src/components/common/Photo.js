// A server or local photo, with `icon` as the fallback.
import Flower from 'lucide-react-native/icons/flower-2'
import { StyleSheet, View } from 'react-native'
import { useColorStyles } from '../../hooks/useColorStyles.js'
import { usePhotoFailure } from '../../hooks/usePhotoFailure.js'
import { usePhotoUri } from '../../hooks/usePhotoUri.js'
import Icon from './Icon.js'
import PhotoImage from './PhotoImage.js'
import ProgressBar from './ProgressBar.js'

/** `size` renders a rounded square; otherwise `style` sets the size. Loads the thumbnail by default. */
export default function Photo({
  url,
  size,
  isFullSize,
  contentFit = 'cover',
  icon = Flower,
  label = '',
  style,
}) {
  const colorStyles = useColorStyles()
  const { uri, thumbnailUri, uploadProgress } = usePhotoUri(url, { isFullSize })
  const { hasFailed, retryCount, markFailed } = usePhotoFailure(uri)
  const squareStyle = size && [{ width: size, height: size }, styles.square]
  return (
    <View
      aria-hidden={!label}
      style={[squareStyle, styles.container, colorStyles.background.raised, style]}
    >
      {(!uri || hasFailed) && <Icon source={icon} color="subtle" size={size < 80 ? 22 : 34} />}
      {Boolean(uri) && (
        <PhotoImage
          key={retryCount}
          uri={uri}
          // Lists have usually cached the thumbnail, so it shows at once and also offline.
          placeholderUri={isFullSize ? thumbnailUri : undefined}
          contentFit={contentFit}
          label={label}
          onError={markFailed}
        />
      )}
      {uploadProgress !== undefined && (
        <ProgressBar progress={uploadProgress} label="Uploading photo" style={styles.progressBar} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  square: { borderRadius: 10 },
  progressBar: { position: 'absolute', left: 8, right: 8, bottom: 8 },
})
