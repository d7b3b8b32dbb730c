// The colors of the selected theme.
import { useAppearanceStore } from '../store/appearanceStore.js'

export const usePalette = () => useAppearanceStore((state) => state.palette)
