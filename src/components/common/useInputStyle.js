// The border, background and text style shared by all inputs.
import { use } from 'react'
import { BORDER_WIDTH, FONT_FAMILIES, RADIUS } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import { CardColorContext } from './Card.js'

export function useInputStyle(error) {
  const palette = usePalette()
  return {
    minHeight: 50,
    padding: 14,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'solid',
    borderColor: error ? palette.danger : palette.outline,
    backgroundColor: palette[use(CardColorContext)],
    color: palette.foreground,
    fontFamily: FONT_FAMILIES.regular,
    // iOS Safari zooms the page when an input's font size is below 16.
    fontSize: 16,
  }
}
