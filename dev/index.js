// The dev entry point: the API host is the machine that runs Expo, and errors go to the console.
import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import App from '../App.js'
import { createBackendClient } from '../src/services/backendClient.js'
import { platformServices } from '../src/services/platformServices.js'
import { createLocalNotifier } from './localNotifier.js'

const hostname =
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0]

const services = {
  ...platformServices,
  backendClient: createBackendClient(`http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`),
  notifier: createLocalNotifier(),
  crashReporter: { reportError: console.error, setUserId() {} },
}

registerRootComponent(() => <App services={services} />)
