// The camera preview on a phone, which reports QR codes through expo-camera's scanner.
import { CameraView, useCameraPermissions } from 'expo-camera'
import Flashlight from 'lucide-react-native/icons/flashlight'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GAP } from '../../constants/sizes.js'
import IconButton from '../common/IconButton.js'
import { LARGE_TOUCH_SIZE } from '../warehouse/sizes.js'

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] }

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length

/** `cornerPoints` are in the preview's coordinates. A code without any counts as inside it. */
function isOutsidePreview(cornerPoints, { width, height }) {
  if (cornerPoints.length === 0) return false
  const centerX = getMean(cornerPoints.map(({ x }) => x))
  const centerY = getMean(cornerPoints.map(({ y }) => y))
  return centerX < 0 || centerX > width || centerY < 0 || centerY > height
}

/** `onFailure` must be referentially stable, as a state setter is. */
export default function NativeCamera({ onCode, onFailure }) {
  const [permission] = useCameraPermissions({ get: false, request: true })
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [previewSize, setPreviewSize] = useState(null)

  useEffect(() => {
    if (permission && !permission.granted) onFailure('denied')
  }, [permission, onFailure])

  // The scanner decodes the whole frame, including neighboring labels that the preview crops out.
  function handleBarcode({ data, cornerPoints = [] }) {
    if (previewSize && isOutsidePreview(cornerPoints, previewSize)) return
    onCode(data)
  }

  if (!permission?.granted) return null
  return (
    <View
      onLayout={({ nativeEvent }) => setPreviewSize(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <CameraView
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={handleBarcode}
        onMountError={() => onFailure('unavailable')}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        icon={Flashlight}
        size={LARGE_TOUCH_SIZE}
        variant={isTorchOn ? 'filled' : 'tonal'}
        label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torchButton}
      />
    </View>
  )
}

const styles = StyleSheet.create({ torchButton: { position: 'absolute', right: GAP, bottom: GAP } })
