// The photo, name and status of a check-in line. Its checkbox counts the remainder as returned.
import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import {
  addCountToLine,
  countRemainingAsReturned,
  getRemainingQty,
} from '../../../rules/warehouse/tally.js'
import { joinDetails } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import CheckIndicator from '../common/CheckIndicator.js'
import Icon from '../common/Icon.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'
import Touchable from '../common/Touchable.js'
import { LARGE_TOUCH_SIZE, ROW_PHOTO_SIZE } from './sizes.js'
import { formatSubHireStatus } from './warehouseText.js'

export default function CheckInLineHeader({ line, count, onChange }) {
  const remainingQty = getRemainingQty(line, count)
  const isCounted = remainingQty <= 0
  const canToggle = !isCounted || count.returnedQty > 0
  const isPartlyCounted = remainingQty > 0 && remainingQty < line.qty

  function toggleAllBack() {
    if (isCounted) onChange({ returnedQty: 0 })
    else onChange(countRemainingAsReturned(line, count))
  }

  return (
    <Stack row>
      <Photo url={line.photoUrl} size={ROW_PHOTO_SIZE} />
      <Stack fill gap={2}>
        <AppText variant="section" numberOfLines={3}>
          {line.itemName}
        </AppText>
        <AppText variant="small" color="muted">
          {joinDetails(
            `${line.qty} went out`,
            isPartlyCounted ? `${remainingQty} left to count` : line.locationPath,
          )}
        </AppText>
        {line.subHiredQty > 0 && (
          <AppText variant="smallStrong" color="tentative">
            {formatSubHireStatus(addCountToLine(line, count))}
          </AppText>
        )}
      </Stack>
      {canToggle ? (
        <Touchable
          role="checkbox"
          label={`${line.itemName}, all counted`}
          aria-checked={isCounted}
          onPress={toggleAllBack}
          style={styles.checkbox}
        >
          <CheckIndicator variant="task" isChecked={isCounted} />
        </Touchable>
      ) : (
        <View style={styles.checkbox}>
          <Icon source={Check} color="positive" />
        </View>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  checkbox: {
    width: LARGE_TOUCH_SIZE,
    height: LARGE_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
