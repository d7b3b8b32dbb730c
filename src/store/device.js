// The session on this device, and the signed-in user's replica of their workspace.
// Services are injected, so a test can run several devices in one process.
import { createStore } from 'zustand/vanilla'
import { sessionRequests } from '../services/requests/sessionRequests.js'
import { openReplica } from './replica.js'

const ACCOUNT_KEY = 'account'

const SIGNED_OUT_STATE = {
  token: null,
  user: null,
  replica: null,
  isNewMember: false,
  expiredEmail: null,
}

/** `services` includes `{ backendClient, storage, tokenStorage, localPhotoStorage, generateId, showToast }`. */
export function createDevice(services) {
  const { backendClient, storage, tokenStorage } = services
  const sessionStore = createStore(() => SIGNED_OUT_STATE)

  async function sendWithToken(token, request) {
    try {
      return await backendClient.sendRequest({ ...request, token })
    } catch (error) {
      const isCurrentSession = token && token === sessionStore.getState().token
      if (isCurrentSession && error.code === 'no_session') await expireSession()
      if (isCurrentSession && error.code === 'no_workspace') await refreshAccount()
      throw error
    }
  }

  async function activateSession({ token, user, isNewMember = false }) {
    const replica = user.workspaceId
      ? await openReplica(services, user, (request) => sendWithToken(token, request))
      : null
    const previousReplica = sessionStore.getState().replica
    sessionStore.setState({ ...SIGNED_OUT_STATE, token, user, replica, isNewMember })
    await previousReplica?.closeReplica({
      shouldClearCache: previousReplica.scope !== replica?.scope,
    })
  }

  async function endSession({ expiredEmail, shouldClearCache }) {
    const { replica } = sessionStore.getState()
    sessionStore.setState({ ...SIGNED_OUT_STATE, expiredEmail })
    await Promise.all([replica?.closeReplica({ shouldClearCache }), tokenStorage.deleteToken()])
  }

  const expireSession = () =>
    endSession({ expiredEmail: sessionStore.getState().user.email, shouldClearCache: false })

  /** Fetches the account's current `workspaceId`. Pass `isNewMember` after creating or joining. */
  async function refreshAccount({ isNewMember } = {}) {
    const { token } = sessionStore.getState()
    const user = await sendWithToken(token, sessionRequests.getAccount())
    const current = sessionStore.getState()
    if (current.token !== token || current.user.workspaceId === user.workspaceId) return
    await storage.setValue(ACCOUNT_KEY, user)
    await activateSession({ token, user, isNewMember })
  }

  async function restoreSession() {
    // The iOS keychain survives an uninstall, so a token without a stored account is ignored.
    const user = await storage.getValue(ACCOUNT_KEY)
    if (!user) return
    const token = await tokenStorage.getToken()
    if (token) await activateSession({ token, user })
    else sessionStore.setState({ expiredEmail: user.email })
  }

  /** The argument is the response body of sign-up or sign-in. */
  async function startSession({ token, user }) {
    await storage.setValue(ACCOUNT_KEY, user)
    await tokenStorage.setToken(token)
    await activateSession({ token, user })
  }

  function sendRequest(request) {
    const { replica, token } = sessionStore.getState()
    return replica ? replica.sendRequest(request) : sendWithToken(token, request)
  }

  async function signOut() {
    const { token } = sessionStore.getState()
    // Not awaited, because sign-out must work offline. The local token is deleted either way.
    Promise.allSettled([backendClient.sendRequest({ ...sessionRequests.signOut(), token })])
    await Promise.all([
      endSession({ expiredEmail: null, shouldClearCache: true }),
      storage.removeKeys([ACCOUNT_KEY]),
    ])
  }

  return {
    services,
    sessionStore,
    restoreSession,
    startSession,
    refreshAccount,
    sendRequest,
    signOut,
  }
}
