// A progress bar with its figures, such as "3 of 12 pulled". `children` are shown on the right.
import { StyleSheet } from 'react-native'
import { GUTTER } from '../../constants/sizes.js'
import AppText from '../common/AppText.js'
import ProgressBar from '../common/ProgressBar.js'
import Stack from '../common/Stack.js'

export default function ProgressSummary({ completedCount, totalCount, suffix, children }) {
  const text = `${completedCount} of ${totalCount} ${suffix}`
  return (
    <Stack gap={8} style={styles.container}>
      <Stack row wrap gap={4} style={styles.figures}>
        <AppText variant="strong">{text}</AppText>
        {children}
      </Stack>
      <ProgressBar
        label={text}
        progress={totalCount > 0 ? completedCount / totalCount : 1}
        color={completedCount === totalCount ? 'positive' : 'accentFill'}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  figures: { justifyContent: 'space-between' },
})
