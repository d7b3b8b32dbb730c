// The app's single Modal: a bottom sheet on a phone and a dialog on a tablet.
// Sheets below the top one stay mounted but hidden, so they keep their state.
import { useState } from 'react'
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FOCUS_SCOPES } from '../../constants/focusScopes.js'
import { FORM_PADDING, GUTTER, RADIUS } from '../../constants/sizes.js'
import { useLayout } from '../../hooks/useLayout.js'
import { usePalette } from '../../hooks/usePalette.js'
import { runDismissCallbacks, useSheetStore } from '../../store/sheetStore.js'
import { CardColorContext } from './Card.js'
import { confirmDiscard } from './dialogs.js'
import { SheetContext } from './Sheet.js'
import ToastHost from './ToastHost.js'

export default function SheetHost() {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const { isTablet } = useLayout()
  const sheets = useSheetStore((state) => state.sheets)
  const [sheetInfo, setSheetInfo] = useState({})
  const topSheet = sheets.at(-1)
  const panelStyle = [
    styles.panel,
    { backgroundColor: palette.card },
    isTablet ? styles.dialog : [styles.bottomSheet, { paddingBottom: insets.bottom + GUTTER }],
  ]

  async function dismissSheet() {
    if (!sheetInfo.isDirty || (await confirmDiscard())) topSheet?.onClose()
  }

  function renderSheet({ key, Content, props, onClose }) {
    const isTop = key === topSheet.key
    return (
      <View
        key={key}
        aria-hidden={!isTop}
        collapsable={false}
        dataSet={FOCUS_SCOPES.overlay}
        style={[panelStyle, !isTop && styles.hidden]}
      >
        <SheetContext value={{ dismissSheet, setSheetInfo: isTop ? setSheetInfo : null }}>
          <Content {...props} onClose={onClose} />
        </SheetContext>
      </View>
    )
  }

  return (
    <>
      {!topSheet && <ToastHost />}
      <Modal
        visible={Boolean(topSheet)}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType={Platform.OS === 'web' ? 'none' : 'fade'}
        supportedOrientations={['portrait', 'landscape']}
        aria-label={sheetInfo.title}
        onRequestClose={dismissSheet}
        onDismiss={runDismissCallbacks}
      >
        {/* On Android a Modal is a separate window, so it needs its own gesture root. */}
        <GestureHandlerRootView>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.overlay, isTablet && styles.centered, { paddingTop: insets.top + 24 }]}
          >
            <View
              style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
              onStartShouldSetResponder={() => true}
              onResponderRelease={dismissSheet}
            />
            <CardColorContext value="page">{sheets.map(renderSheet)}</CardColorContext>
          </KeyboardAvoidingView>
          {topSheet && <ToastHost isAtTop />}
        </GestureHandlerRootView>
      </Modal>
    </>
  )
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  panel: { width: '100%', flexShrink: 1 },
  bottomSheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dialog: {
    maxWidth: 560,
    maxHeight: 760,
    marginBottom: 24,
    paddingTop: GUTTER,
    paddingBottom: FORM_PADDING,
    borderRadius: RADIUS.sheet,
  },
  // Not `display: none`, under which a FlashList measures its rows at height 0 and renders all of them.
  hidden: {
    position: 'absolute',
    opacity: 0,
    pointerEvents: 'none',
    ...(Platform.OS === 'web' && { visibility: 'hidden' }),
  },
})
