// The camera preview on a phone, which reports QR codes through expo-camera's scanner.
import { CameraView, useCameraPermissions } from 'expo-camera'
import Flashlight from 'lucide-react-native/icons/flashlight'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GAP } from '../../constants/sizes.js'
import IconButton from '../common/IconButton.js'
import { LARGE_TOUCH_SIZE } from '../warehouse/sizes.js'

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] }

/** `onFailure` must be referentially stable, as a state setter is. */
export default function NativeCamera({ onCode, onFailure }) {
  const [permission] = useCameraPermissions({ get: false, request: true })
  const [isTorchOn, setIsTorchOn] = useState(false)

  useEffect(() => {
    if (permission && !permission.granted) onFailure('denied')
  }, [permission, onFailure])

  if (!permission?.granted) return null
  return (
    <>
      <CameraView
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={({ data }) => onCode(data)}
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
    </>
  )
}

const styles = StyleSheet.create({ torchButton: { position: 'absolute', right: GAP, bottom: GAP } })
