// An ActionButton with the larger touch target of warehouse screens.
import { StyleSheet } from 'react-native'
import ActionButton from '../common/ActionButton.js'
import { LARGE_TOUCH_SIZE } from './sizes.js'

export default function LargeButton(props) {
  return <ActionButton style={styles.button} {...props} />
}

const styles = StyleSheet.create({
  button: { minHeight: LARGE_TOUCH_SIZE, minWidth: LARGE_TOUCH_SIZE },
})
