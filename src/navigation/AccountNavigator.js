// The stack shown outside a workspace. It never changes the URL, so a deep link survives until sign-in.
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Platform } from 'react-native'
import { useSession } from '../hooks/useDevice.js'
import { getBrowserPath } from '../services/browserPath.js'
import NavigationRoot from './NavigationRoot.js'

const NativeStack = createNativeStackNavigator()

// `getComponent` spares a signed-in start from evaluating the form libraries and the schemas.
const DELETION_SCREEN = {
  name: 'AccountDeletion',
  title: 'Delete your account',
  getComponent: () => require('../screens/auth/AccountDeletionScreen.js').default,
}

const SIGNED_OUT_SCREENS = [
  {
    name: 'SignIn',
    title: 'Sign in',
    getComponent: () => require('../screens/auth/SignInScreen.js').default,
  },
  {
    name: 'SignUp',
    title: 'Sign up',
    getComponent: () => require('../screens/auth/SignUpScreen.js').default,
  },
  {
    name: 'ForgotPassword',
    title: 'Forgot password',
    getComponent: () => require('../screens/auth/ForgotPasswordScreen.js').default,
  },
  {
    name: 'ResetPassword',
    title: 'New password',
    getComponent: () => require('../screens/auth/ResetPasswordScreen.js').default,
  },
  DELETION_SCREEN,
]

const SIGNED_IN_SCREENS = [
  {
    name: 'WorkspaceSetup',
    title: 'Your workspace',
    getComponent: () => require('../screens/auth/WorkspaceSetupScreen.js').default,
  },
  DELETION_SCREEN,
]

// Every screen adds a browser history entry at the current path, so that Back works on web.
const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => window.location.pathname + window.location.search,
  getStateFromPath: () => undefined,
}

export default function AccountNavigator() {
  const isSignedIn = useSession((session) => Boolean(session.user))
  const screens = isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS
  const initialScreen = getBrowserPath() === '/delete-account' ? DELETION_SCREEN : screens[0]
  return (
    // The key resets the stack, which would otherwise keep a screen that is in both lists.
    <NavigationRoot key={isSignedIn} linking={LINKING}>
      <NativeStack.Navigator
        initialRouteName={initialScreen.name}
        screenOptions={{ headerShown: false }}
      >
        {screens.map(({ name, title, getComponent }) => (
          <NativeStack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ title }}
          />
        ))}
      </NativeStack.Navigator>
    </NavigationRoot>
  )
}
