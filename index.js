// The release entry point: creates the production services and injects them into App.
import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'
import App from './App.js'
import { createLocalNotifier } from './dev/localNotifier.js'
import { createBackendClient } from './src/services/backendClient.js'
import { platformServices } from './src/services/platformServices.js'

const serverUrl = Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_API_URL

const services = {
  ...platformServices,
  backendClient: createBackendClient(serverUrl),
  notifier: createLocalNotifier(),
  crashReporter: { reportError: console.error },
}

registerRootComponent(() => <App services={services} />)
