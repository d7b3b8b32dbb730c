// The root component: providers and navigation over the `services` that an entry point injects.
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { DeviceContext } from './src/hooks/useDevice.js'
import { PaletteContext } from './src/hooks/usePalette.js'
import StartupGate from './src/navigation/StartupGate.js'
import { useAppearanceStore } from './src/store/appearanceStore.js'
import { createDevice } from './src/store/device.js'
import { showToast } from './src/store/toastStore.js'

/** With `configErrorMessage`, only that message is shown. */
export default function App({ services, configErrorMessage }) {
  const palette = useAppearanceStore((state) => state.palette)
  const [device] = useState(() => createDevice({ ...services, showToast }))

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
        <DeviceContext value={device}>
          <PaletteContext value={palette}>
            <StartupGate configErrorMessage={configErrorMessage} />
          </PaletteContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
