// The release entry point: creates the production services and injects them into App.
import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'
import App from './App.js'
import { createLocalNotifier } from './dev/localNotifier.js'
import { parseApiUrl } from './src/services/apiUrl.js'
import { createBackendClient } from './src/services/backendClient.js'
import { createCrashReporter } from './src/services/crashReporter.js'
import { platformServices } from './src/services/platformServices.js'
import { registerServiceWorker } from './src/services/serviceWorker.js'
import { markUpdateReady } from './src/store/appUpdateStore.js'

function getServerConfig() {
  if (Platform.OS === 'web') return { serverUrl: window.location.origin }
  const allowsHttp = process.env.EXPO_PUBLIC_ALLOW_HTTP === '1'
  return parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp })
}

const { serverUrl, errorMessage } = getServerConfig()

const services = {
  ...platformServices,
  backendClient: createBackendClient(serverUrl),
  notifier: createLocalNotifier(),
  crashReporter: createCrashReporter(),
}

if (Platform.OS === 'web') registerServiceWorker(markUpdateReady)
registerRootComponent(() => <App services={services} configErrorMessage={errorMessage} />)
