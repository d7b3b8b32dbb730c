// The layout of screens outside a workspace: the logo, a title and one narrow column.
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import logo from '../../../assets/logo.webp'
import { FOCUS_SCOPES } from '../../constants/focusScopes.js'
import { FORM_PADDING, GUTTER } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from './AppText.js'
import Stack from './Stack.js'

export default function BrandedLayout({ title, message, children }) {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const safeAreaPadding = {
    paddingTop: insets.top + FORM_PADDING,
    paddingBottom: insets.bottom + FORM_PADDING,
  }
  return (
    <KeyboardAvoidingView
      role="main"
      dataSet={FOCUS_SCOPES.screen}
      behavior="padding"
      style={[styles.page, { backgroundColor: palette.page }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, safeAreaPadding]}
      >
        <Stack gap={6} style={styles.header}>
          <Image source={logo} aria-hidden style={styles.logo} />
          <AppText variant="label" color="accent">
            Festoon
          </AppText>
          <AppText variant="title" role="heading" aria-level={1} tabIndex={-1} align="center">
            {title}
          </AppText>
          <AppText color="muted" align="center">
            {message}
          </AppText>
        </Stack>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: GUTTER,
    paddingHorizontal: FORM_PADDING,
  },
  header: { alignItems: 'center', marginBottom: 8 },
  logo: { width: 112, height: 112 },
})
