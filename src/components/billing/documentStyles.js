// The styles shared by the parts of the document preview.
import { StyleSheet } from 'react-native'
import { PALETTES } from '../../constants/palettes.js'
import { FORM_PADDING } from '../../constants/sizes.js'

export const documentStyles = StyleSheet.create({
  surface: { paddingHorizontal: FORM_PADDING, backgroundColor: PALETTES.light.card },
})
