// Whether the font scale is too large for columns of a fixed width, however wide the window is.
import { useWindowDimensions } from 'react-native'

const MAX_COLUMN_FONT_SCALE = 1.2

export const useIsFontEnlarged = () => useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE
