// A themed NavigationContainer that also hosts the sheets.
import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { useEffect, useMemo } from 'react'
import { Platform } from 'react-native'
import SheetHost from '../components/common/SheetHost.js'
import { usePalette } from '../hooks/usePalette.js'

const DOCUMENT_TITLE = {
  formatter: (options, route) => (route ? `${options?.title ?? route.name} · Festoon` : 'Festoon'),
}

export default function NavigationRoot({ linking, children }) {
  const palette = usePalette()
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      dark: palette.scheme === 'dark',
      colors: { ...DarkTheme.colors, background: palette.page },
    }),
    [palette],
  )

  // The page's background and focus ring in public/index.html follow `color-scheme`.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = palette.scheme
  }, [palette])

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      {children}
      <SheetHost />
    </NavigationContainer>
  )
}
