// Places fields side by side, top-aligned so that an error under one does not move the others.
// With large text each field takes a row of its own.
import { Children } from 'react'
import { StyleSheet } from 'react-native'
import { GUTTER } from '../../constants/sizes.js'
import { useLayout } from '../../hooks/useLayout.js'
import Stack from './Stack.js'

const renderRow = (fields) => (
  <Stack row style={styles.row}>
    {fields}
  </Stack>
)

export default function FieldRow({ children }) {
  const { hasLargeText } = useLayout()
  if (!hasLargeText) return renderRow(children)
  return <Stack gap={GUTTER}>{Children.map(children, (field) => field && renderRow(field))}</Stack>
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } })
