// The content of a sheet: a title with Close, a scrolling body and a footer for the main action.
import X from 'lucide-react-native/icons/x'
import { createContext, use, useEffect } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler'
import { FORM_PADDING, GAP, GUTTER } from '../../constants/sizes.js'
import { useLayout } from '../../hooks/useLayout.js'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from './AppText.js'
import IconButton from './IconButton.js'
import Stack from './Stack.js'

/** Provided by SheetHost. `setSheetInfo` is null for every sheet except the top one. */
export const SheetContext = createContext(null)

/**
 * `isDirty` makes dismissal ask for confirmation. With `scrollable={false}` the sheet takes its
 * maximum height and `children` supply their own list.
 */
export default function Sheet({
  title,
  subtitle,
  isDirty = false,
  scrollable = true,
  footer,
  children,
}) {
  const { setSheetInfo, dismissSheet } = use(SheetContext)
  const palette = usePalette()
  const { isTablet } = useLayout()
  const { height } = useWindowDimensions()
  const separatorStyle = { borderTopWidth: 1, borderColor: palette.separator }
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(dismissSheet)

  useEffect(() => setSheetInfo?.({ title, isDirty }), [setSheetInfo, title, isDirty])

  return (
    <>
      <GestureDetector gesture={swipeDown}>
        <View collapsable={false}>
          {!isTablet && <View style={[styles.handle, { backgroundColor: palette.outline }]} />}
          <Stack row style={styles.header}>
            <Stack fill gap={2}>
              <AppText
                variant="headline"
                role="heading"
                aria-level={1}
                tabIndex={-1}
                numberOfLines={3}
              >
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText variant="small" color="muted" numberOfLines={scrollable ? 3 : 1}>
                  {subtitle}
                </AppText>
              )}
            </Stack>
            <IconButton icon={X} label="Close" onPress={dismissSheet} />
          </Stack>
        </View>
      </GestureDetector>
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.bodyContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, { height }]}>{children}</View>
      )}
      {footer && <Stack style={[styles.footer, !scrollable && separatorStyle]}>{footer}</Stack>}
    </>
  )
}

const styles = StyleSheet.create({
  handle: { width: 40, height: 4, alignSelf: 'center', marginVertical: 8, borderRadius: 2 },
  header: { paddingHorizontal: FORM_PADDING, paddingBottom: GAP },
  body: { flexGrow: 0, flexShrink: 1 },
  bodyContent: { gap: GUTTER, paddingHorizontal: FORM_PADDING, paddingTop: 2, paddingBottom: 6 },
  footer: { paddingHorizontal: FORM_PADDING, paddingTop: GAP },
})
