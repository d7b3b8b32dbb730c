// Accounts and sessions.
import { signInSchema, signUpSchema } from '../../rules/schemas/accounts.js'
import { checkPassword, signIn, signOut, signUp, userOf } from './actions.js'
import { hashPassword } from './passwords.js'

export const accountRoutes = [
  {
    method: 'post',
    path: '/auth/sign-up',
    access: 'public',
    status: 201,
    body: signUpSchema,
    prepare: ({ body }) => hashPassword(body.password),
    handle: signUp,
  },
  {
    method: 'post',
    path: '/auth/sign-in',
    access: 'public',
    body: signInSchema,
    prepare: checkPassword,
    handle: signIn,
  },
  { method: 'post', path: '/auth/sign-out', access: 'user', handle: signOut },
  { method: 'get', path: '/account', access: 'user', handle: userOf },
]
