// The scenarios outside a workspace. These screens have no paths of their own.
import { TEST_PASSWORD } from '../../support/apiUser.js'
import { fillField, pressControl } from './steps.js'

export const AUTH_SCENARIOS = [
  { screen: 'SignIn', path: '/', views: { 'sign-in errors': [pressControl('Sign in')] } },
  { screen: 'ForgotPassword', path: '/', steps: [pressControl('Forgot password')] },
  {
    screen: 'ResetPassword',
    path: '/',
    steps: [pressControl('Forgot password'), pressControl('I have a code')],
  },
  { screen: 'AccountDeletion', path: '/delete-account' },
  { screen: 'SignUp', path: '/', steps: [pressControl('Create an account')] },
  {
    screen: 'WorkspaceSetup',
    path: '/',
    steps: [
      pressControl('Create an account'),
      fillField('E-mail', 'noor@example.com'),
      fillField('Password', TEST_PASSWORD),
      pressControl('Sign up'),
    ],
  },
]
