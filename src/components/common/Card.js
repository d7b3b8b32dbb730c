// A flat rounded container. CardColorContext sets its palette key, which is 'page' inside a sheet.
import { createContext, use } from 'react'
import { StyleSheet, View } from 'react-native'
import { GAP, RADIUS } from '../../constants/sizes.js'
import { useColorStyles } from '../../hooks/useColorStyles.js'
import Touchable from './Touchable.js'

export const CardColorContext = createContext('card')

/** With `onPress` the whole card is a button. */
export default function Card({ noPadding, style, ...props }) {
  const backgroundStyle = useColorStyles().background[use(CardColorContext)]
  const Container = props.onPress ? Touchable : View
  return (
    <Container
      style={[styles.card, !noPadding && styles.padded, backgroundStyle, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: 14, gap: GAP },
})
