// Routes for accounts, sessions and passwords.
import {
  accountDeletionSchema,
  emailFormSchema,
  passwordChangeSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '../../rules/schemas/accounts.js'
import { signIn, signOut, signUp, verifyCredentials } from './actions.js'
import { deleteAccount } from './deletionActions.js'
import {
  changePassword,
  preparePasswordChange,
  preparePasswordReset,
  requestResetCode,
  resetPassword,
} from './passwordActions.js'
import { hashPassword } from './passwords.js'
import { findAccount } from './queries.js'
import {
  PASSWORD_CHANGE_LIMITS,
  PASSWORD_GUESS_LIMITS,
  RESET_CODE_GUESS_LIMITS,
  RESET_MAIL_LIMITS,
  SIGN_UP_LIMITS,
} from './rateLimits.js'

export const accountRoutes = [
  {
    method: 'post',
    path: '/auth/sign-up',
    access: 'public',
    status: 201,
    body: signUpSchema,
    limits: SIGN_UP_LIMITS,
    prepare: ({ body }) => hashPassword(body.password),
    handle: signUp,
  },
  {
    method: 'post',
    path: '/auth/sign-in',
    access: 'public',
    body: signInSchema,
    limits: PASSWORD_GUESS_LIMITS,
    prepare: verifyCredentials,
    handle: signIn,
  },
  { method: 'post', path: '/auth/sign-out', access: 'user', handle: signOut },
  {
    method: 'get',
    path: '/auth/capabilities',
    access: 'public',
    handle: ({ mailer }) => ({ canSendMail: Boolean(mailer) }),
  },
  {
    method: 'post',
    path: '/auth/forgot-password',
    access: 'public',
    body: emailFormSchema,
    limits: RESET_MAIL_LIMITS,
    handle: requestResetCode,
  },
  {
    method: 'post',
    path: '/auth/reset-password',
    access: 'public',
    body: passwordResetSchema,
    limits: RESET_CODE_GUESS_LIMITS,
    prepare: preparePasswordReset,
    handle: resetPassword,
  },
  {
    method: 'post',
    path: '/auth/delete-account',
    access: 'public',
    body: accountDeletionSchema,
    limits: PASSWORD_GUESS_LIMITS,
    prepare: verifyCredentials,
    handle: deleteAccount,
  },
  { method: 'get', path: '/account', access: 'user', handle: findAccount },
  {
    method: 'post',
    path: '/account/password',
    access: 'user',
    body: passwordChangeSchema,
    limits: PASSWORD_CHANGE_LIMITS,
    prepare: preparePasswordChange,
    handle: changePassword,
  },
]
