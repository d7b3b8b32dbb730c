// The colors of the selected theme. Nearly every view reads them, and a context needs no subscription.
import { createContext, use } from 'react'

/** App provides the palette of the appearance store. */
export const PaletteContext = createContext(null)

export const usePalette = () => use(PaletteContext)
