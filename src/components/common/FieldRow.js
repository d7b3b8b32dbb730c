// Places fields side by side, top-aligned so that an error under one does not move the others.
import { StyleSheet } from 'react-native'
import Stack from './Stack.js'

export default function FieldRow({ children }) {
  return (
    <Stack row style={styles.row}>
      {children}
    </Stack>
  )
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } })
