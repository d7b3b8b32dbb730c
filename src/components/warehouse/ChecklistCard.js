// An item row whose whole surface is a checkbox. `trailing` is a separate control on the right.
import { StyleSheet } from 'react-native'
import { GAP } from '../../constants/sizes.js'
import { useLayout } from '../../hooks/useLayout.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import CheckIndicator from '../common/CheckIndicator.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'
import Touchable from '../common/Touchable.js'
import { ROW_PHOTO_SIZE } from './sizes.js'

export default function ChecklistCard({ row, label, isChecked, onPress, trailing, children }) {
  const { hasLargeText } = useLayout()
  return (
    <Card noPadding style={styles.card}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={isChecked}
        onPress={onPress}
        style={styles.checkbox}
      >
        <Stack row={!hasLargeText} style={styles.leading}>
          <CheckIndicator variant="task" isChecked={isChecked} />
          <Photo url={row.photoUrl} size={ROW_PHOTO_SIZE} />
        </Stack>
        <Stack fill gap={2}>
          <AppText variant="strong" color={isChecked ? 'muted' : 'foreground'} numberOfLines={3}>
            {row.itemName}
          </AppText>
          {children}
        </Stack>
      </Touchable>
      {trailing}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP, padding: GAP },
  leading: { alignItems: 'center' },
})
