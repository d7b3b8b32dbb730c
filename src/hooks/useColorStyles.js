// The palette as StyleSheet styles, for parts that a screen has many of. Web renders such a style as a
// class, which is cheaper than an inline style.
import { StyleSheet } from 'react-native'
import { memoizeByObject } from '../../rules/memoize.js'
import { usePalette } from './usePalette.js'

const createStyles = ({ scheme, ...colors }, property) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { [property]: color }]),
    ),
  )

const getColorStyles = memoizeByObject((palette) => ({
  text: createStyles(palette, 'color'),
  background: createStyles(palette, 'backgroundColor'),
  border: createStyles(palette, 'borderColor'),
}))

/** Returns `{ text, background, border }`, each with one style per palette key. */
export const useColorStyles = () => getColorStyles(usePalette())
