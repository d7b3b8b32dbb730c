// Text on the document preview, which is white in both themes. `color` is a palette key.
import { PALETTES } from '../../constants/palettes.js'
import AppText from '../common/AppText.js'

export default function DocumentText({ color = 'foreground', style, ...props }) {
  return <AppText style={[{ color: PALETTES.light[color] }, style]} {...props} />
}
