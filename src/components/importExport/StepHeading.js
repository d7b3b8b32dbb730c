// The progress segments and the title of one step of the import.
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from '../common/AppText.js'
import Stack from '../common/Stack.js'

const STEP_NAMES = ['File', 'Columns', 'Review']

export default function StepHeading({ stepNumber, title, message }) {
  const palette = usePalette()
  return (
    <Stack gap={20}>
      <Stack
        row
        gap={6}
        accessible
        role="img"
        aria-label={`Step ${stepNumber} of ${STEP_NAMES.length}`}
      >
        {STEP_NAMES.map((name, index) => {
          const backgroundColor = index < stepNumber ? palette.accentFill : palette.separator
          return (
            <Stack key={name} fill gap={6}>
              <View style={[styles.segment, { backgroundColor }]} />
              <AppText
                variant="label"
                color={index + 1 === stepNumber ? 'accent' : 'subtle'}
                numberOfLines={1}
              >
                {name}
              </AppText>
            </Stack>
          )
        })}
      </Stack>
      <Stack gap={4}>
        <AppText variant="title" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText color="muted">{message}</AppText>
      </Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({ segment: { height: 4, borderRadius: 2 } })
