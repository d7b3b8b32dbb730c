// The header button that opens and closes a screen's camera.
import ScanLine from 'lucide-react-native/icons/scan-line'
import IconButton from '../common/IconButton.js'
import { LARGE_TOUCH_SIZE } from '../warehouse/sizes.js'

export default function CameraToggle({ isOpen, onChange }) {
  return (
    <IconButton
      icon={ScanLine}
      size={LARGE_TOUCH_SIZE}
      variant={isOpen ? 'filled' : 'tonal'}
      label={isOpen ? 'Stop scanning' : 'Scan labels'}
      onPress={() => onChange(!isOpen)}
    />
  )
}
