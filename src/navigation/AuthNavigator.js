// The stack shown outside a workspace. It has no linking, so a deep link survives until sign-in.
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useSession } from '../hooks/useDevice.js'
import SignInScreen from '../screens/auth/SignInScreen.js'
import SignUpScreen from '../screens/auth/SignUpScreen.js'
import WorkspaceSetupScreen from '../screens/auth/WorkspaceSetupScreen.js'
import NavigationRoot from './NavigationRoot.js'

const NativeStack = createNativeStackNavigator()

export default function AuthNavigator() {
  const isSignedIn = useSession((session) => Boolean(session.user))
  return (
    <NavigationRoot>
      <NativeStack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <NativeStack.Screen
            name="WorkspaceSetup"
            component={WorkspaceSetupScreen}
            options={{ title: 'Your workspace' }}
          />
        ) : (
          <>
            <NativeStack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ title: 'Sign in' }}
            />
            <NativeStack.Screen
              name="SignUp"
              component={SignUpScreen}
              options={{ title: 'Sign up' }}
            />
          </>
        )}
      </NativeStack.Navigator>
    </NavigationRoot>
  )
}
