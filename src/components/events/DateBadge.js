// A square with the month and the day of `time`. It is decorative; the row states the date in text.
import { StyleSheet, View } from 'react-native'
import { useColorStyles } from '../../hooks/useColorStyles.js'
import { createMoment } from '../../utils/dates.js'
import AppText from '../common/AppText.js'

export default function DateBadge({ time }) {
  const colorStyles = useColorStyles()
  const date = createMoment(time)
  return (
    <View aria-hidden style={[styles.badge, colorStyles.background.raised]}>
      <AppText variant="label" color="accent" maxFontSizeMultiplier={1.2}>
        {date.format('MMM')}
      </AppText>
      <AppText variant="headline" maxFontSizeMultiplier={1.2}>
        {date.date()}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    width: 52,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
})
