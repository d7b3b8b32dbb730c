// A titled section with an optional count badge and an optional link on the right.
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import ActionButton from './ActionButton.js'
import AppText from './AppText.js'
import Stack from './Stack.js'

const BADGE_SIZE = 22

/** `linkProps` are ActionButton props. */
export default function TitledSection({ title, count, badgeColor = 'muted', linkProps, children }) {
  const palette = usePalette()
  const { fontScale } = useWindowDimensions()
  const badgeStyle = { minWidth: BADGE_SIZE * fontScale, backgroundColor: palette[badgeColor] }
  return (
    <Stack gap={10}>
      <Stack row gap={8} style={styles.header}>
        <AppText variant="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
        {count > 0 && (
          <View style={[styles.badge, badgeStyle]}>
            <AppText variant="label" color="page" align="center">
              {count}
            </AppText>
          </View>
        )}
        {linkProps && <ActionButton variant="link" style={styles.link} {...linkProps} />}
      </Stack>
      {children}
    </Stack>
  )
}

const styles = StyleSheet.create({
  header: { marginTop: 6 },
  title: { flexShrink: 1 },
  badge: { paddingHorizontal: 6, paddingVertical: 3.5, borderRadius: 999 },
  link: { marginLeft: 'auto', marginVertical: -11 },
})
