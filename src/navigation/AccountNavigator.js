// The stack shown outside a workspace. It never changes the URL, so a deep link survives until sign-in.
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Platform } from 'react-native'
import { useSession } from '../hooks/useDevice.js'
import AccountDeletionScreen from '../screens/auth/AccountDeletionScreen.js'
import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen.js'
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen.js'
import SignInScreen from '../screens/auth/SignInScreen.js'
import SignUpScreen from '../screens/auth/SignUpScreen.js'
import WorkspaceSetupScreen from '../screens/auth/WorkspaceSetupScreen.js'
import { getBrowserPath } from '../services/browserPath.js'
import NavigationRoot from './NavigationRoot.js'

const NativeStack = createNativeStackNavigator()

const DELETION_SCREEN = {
  name: 'AccountDeletion',
  title: 'Delete your account',
  component: AccountDeletionScreen,
}

const SIGNED_OUT_SCREENS = [
  { name: 'SignIn', title: 'Sign in', component: SignInScreen },
  { name: 'SignUp', title: 'Sign up', component: SignUpScreen },
  { name: 'ForgotPassword', title: 'Forgot password', component: ForgotPasswordScreen },
  { name: 'ResetPassword', title: 'New password', component: ResetPasswordScreen },
  DELETION_SCREEN,
]

const SIGNED_IN_SCREENS = [
  { name: 'WorkspaceSetup', title: 'Your workspace', component: WorkspaceSetupScreen },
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
        {screens.map(({ name, title, component }) => (
          <NativeStack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </NativeStack.Navigator>
    </NavigationRoot>
  )
}
