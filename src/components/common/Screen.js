// The layout of every screen: safe area, header, keyboard-avoiding body and optional footer.
import { createContext, use } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FOCUS_SCOPES } from '../../constants/focusScopes.js'
import { CONTENT_WIDTHS, GAP, GUTTER } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import ScreenHeader from './ScreenHeader.js'

/** True inside SplitView's detail pane, where a screen has no Back button. */
export const DetailPaneContext = createContext(false)

/**
 * `contentWidth` is a key of CONTENT_WIDTHS. With `scrollable={false}` the body has no padding and
 * `children` supply their own list. `isBodyFocusable` lets a keyboard scroll a body that has no
 * controls. Remaining props go to ScreenHeader.
 */
export default function Screen({
  isTabRoot,
  contentWidth = 'page',
  scrollable = true,
  padding = GUTTER,
  isBodyFocusable,
  refreshControl,
  footer,
  children,
  ...headerProps
}) {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const isDetailPane = use(DetailPaneContext)
  const columnStyle = [styles.column, { maxWidth: CONTENT_WIDTHS[contentWidth] }]
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: isDetailPane ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : insets.bottom,
  }
  const footerStyle = {
    backgroundColor: palette.card,
    borderColor: palette.separator,
    paddingBottom: insets.bottom,
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <View dataSet={FOCUS_SCOPES.screen} style={[styles.fill, safeAreaPadding]}>
        <ScreenHeader
          hasLargeTitle={isTabRoot}
          hasBackButton={!isTabRoot && !isDetailPane}
          {...headerProps}
        />
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={isBodyFocusable ? 0 : undefined}
            refreshControl={refreshControl}
            contentContainerStyle={[columnStyle, styles.body, { paddingHorizontal: padding }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, columnStyle]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, footerStyle]}>
            <View style={[columnStyle, styles.footerContent, { paddingHorizontal: padding }]}>
              {footer}
            </View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  body: { gap: GUTTER, paddingTop: 4, paddingBottom: 32 },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: GAP, paddingVertical: GAP },
})
