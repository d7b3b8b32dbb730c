// The session on this device, and the signed-in user's replica of their workspace.
// Services are injected, so a test can run several devices in one process.
import { createStore } from 'zustand/vanilla'
import { DAY } from '../../rules/time.js'
import { sweepOrphans } from '../services/orphanSweep.js'
import { sessionRequests } from '../services/requests/sessionRequests.js'
import {
  removeOtherCaches,
  removeScopedKeys,
  writeWithEviction,
} from '../services/storageOperations.js'
import { openReplica } from './replica.js'

const ACCOUNT_KEY = 'account'
const ORPHAN_GRACE_PERIOD_MS = 30 * DAY

const SIGNED_OUT_STATE = {
  token: null,
  user: null,
  replica: null,
  isNewMember: false,
  expiredEmail: null,
}

/** `services` is `platformServices` plus `{ backendClient, crashReporter, showToast }`. */
export function createDevice(services) {
  const { backendClient, storage, tokenStorage, clearImageCache, crashReporter } = services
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

  const saveAccount = (user) =>
    writeWithEviction(
      () => storage.setValue(ACCOUNT_KEY, user),
      () => removeOtherCaches(storage),
    )

  const sweepLocalPhotos = (gracePeriodMs) =>
    sweepOrphans(services, { now: Date.now(), gracePeriodMs }).catch(crashReporter.reportError)

  /** Removes the downloaded records and photos of every scope except `retainedScope`. */
  async function clearOtherScopes(retainedScope) {
    await removeOtherCaches(storage, retainedScope)
    await clearImageCache()
  }

  async function activateSession({ token, user, isNewMember = false }) {
    const replica = user.workspaceId
      ? await openReplica(services, user, (request) => sendWithToken(token, request))
      : null
    const previousReplica = sessionStore.getState().replica
    sessionStore.setState({ ...SIGNED_OUT_STATE, token, user, replica, isNewMember })
    if (!previousReplica) return
    await previousReplica.closeReplica()
    if (previousReplica.scope !== replica?.scope) await clearOtherScopes(replica?.scope)
  }

  /** Retains the cache and the outbox for the same user's next sign-in. */
  async function expireSession() {
    const { token, user, replica } = sessionStore.getState()
    sessionStore.setState({ ...SIGNED_OUT_STATE, expiredEmail: user.email })
    await replica?.closeReplica()
    // Another browser tab may have stored a newer token.
    if ((await tokenStorage.readToken()) === token) await tokenStorage.deleteToken()
  }

  /** Fetches the account's current `workspaceId`. Pass `isNewMember` after creating or joining. */
  async function refreshAccount({ isNewMember } = {}) {
    const { token } = sessionStore.getState()
    const user = await sendWithToken(token, sessionRequests.getAccount())
    const current = sessionStore.getState()
    if (current.token !== token || current.user.workspaceId === user.workspaceId) return
    await saveAccount(user)
    await activateSession({ token, user, isNewMember })
  }

  /** Throws, and changes nothing, when storage or the keychain cannot be read. */
  async function restoreSession() {
    // The iOS keychain survives an uninstall, so a token without a stored account is ignored.
    const user = await storage.getValue(ACCOUNT_KEY)
    if (!user) return
    const token = await tokenStorage.readToken()
    if (token) await activateSession({ token, user })
    else sessionStore.setState({ expiredEmail: user.email })
    sweepLocalPhotos(ORPHAN_GRACE_PERIOD_MS)
  }

  /** The argument is the response body of sign-up or sign-in. */
  async function startSession({ token, user }) {
    const previousUser = await storage.getValue(ACCOUNT_KEY)
    const isSameScope =
      previousUser?.id === user.id && previousUser.workspaceId === user.workspaceId
    if (!isSameScope) await clearOtherScopes()
    // In this order, a restart never pairs one user's account with another user's token.
    await tokenStorage.deleteToken()
    await saveAccount(user)
    await tokenStorage.writeToken(token)
    await activateSession({ token, user })
  }

  function sendRequest(request) {
    const { replica, token } = sessionStore.getState()
    return replica ? replica.sendRequest(request) : sendWithToken(token, request)
  }

  /** Deletes the unsent work and preferences of `scopeId`, a user or workspace with no open replica. */
  async function discardStoredData(scopeId) {
    await removeScopedKeys(storage, scopeId)
    await sweepLocalPhotos(0)
  }

  /** The outbox is retained for this user's next sign-in, unless `shouldDiscardOutbox` is set. */
  async function signOut({ shouldDiscardOutbox = false } = {}) {
    const { token, user, replica } = sessionStore.getState()
    // Not awaited, because sign-out must work offline. The local token is deleted either way.
    if (token) {
      Promise.allSettled([backendClient.sendRequest({ ...sessionRequests.signOut(), token })])
    }
    await storage.removeKeys([ACCOUNT_KEY])
    sessionStore.setState(SIGNED_OUT_STATE)
    await replica?.closeReplica()
    await Promise.all([tokenStorage.deleteToken(), clearOtherScopes()])
    if (shouldDiscardOutbox) await discardStoredData(user.id)
  }

  return {
    services,
    sessionStore,
    restoreSession,
    startSession,
    refreshAccount,
    sendRequest,
    discardStoredData,
    signOut,
  }
}
