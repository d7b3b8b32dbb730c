// The root component: providers and navigation over the `services` that an entry point injects.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { DeviceContext } from './src/hooks/useDevice.js'
import { usePalette } from './src/hooks/usePalette.js'
import SessionNavigator from './src/navigation/SessionNavigator.js'
import { loadColorScheme } from './src/store/appearanceStore.js'
import { createDevice } from './src/store/device.js'
import { showToast } from './src/store/toastStore.js'

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold }

export default function App({ services }) {
  const palette = usePalette()
  const [device] = useState(() => createDevice({ ...services, showToast }))
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const [isSessionRestored, setIsSessionRestored] = useState(false)
  const isReady = isSessionRestored && (areFontsLoaded || Boolean(fontError))

  useEffect(() => {
    Promise.all([loadColorScheme(device.services.storage), device.restoreSession()]).then(() =>
      setIsSessionRestored(true),
    )
  }, [device])

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
        <DeviceContext value={device}>{isReady && <SessionNavigator />}</DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
