// Sessions for the simulated users. They are inserted directly, because password hashing is slow.
import { randomUUID } from 'node:crypto'
import { insertSession } from '../../../server/accounts/sessionQueries.js'
import { digest } from '../../../server/secrets.js'
import { apiClient } from '../apiUser.js'
import { june } from '../dates.js'

function createToken({ server, ledger }, userId) {
  const token = randomUUID()
  insertSession(server.services.db, { tokenHash: digest(token), userId, expiresAt: june(30) })
  ledger.userIdsByToken.set(token, userId)
  return token
}

export const signIn = (context, device, account) =>
  device.startSession({ token: createToken(context, account.id), user: account })

/** Returns an API client that is not subject to the simulated faults. */
export const createReliableClient = (context, userId) =>
  apiClient(context.server, createToken(context, userId))
