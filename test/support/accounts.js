// Helpers for the account, team and mail tests.
import { apiClient, newMember, TEST_PASSWORD } from './apiUser.js'
import { openBusiness } from './business.js'
import { startSmtpServer } from './smtpServer.js'

/** Returns `{ server, owner, member }`. */
export async function setUpTeam(testContext, serverOptions) {
  const { server, owner } = await openBusiness(testContext, serverOptions)
  return { server, owner, member: await newMember(server, owner) }
}

/** Returns `{ server, owner, smtpServer }`. The server sends its mail to `smtpServer`. */
export async function setUpMailServer(testContext, { smtpOptions, environment } = {}) {
  const smtpServer = await startSmtpServer(smtpOptions)
  testContext.after(smtpServer.stop)
  const business = await openBusiness(testContext, { mailer: smtpServer.mailer, environment })
  return { ...business, smtpServer }
}

/** Returns `{ status, body }`. */
export const sendSignIn = (server, email, password = TEST_PASSWORD, headers) =>
  apiClient(server).send('post', '/auth/sign-in', { email, password }, headers)

export const deleteAccount = (server, { email }, fields) =>
  apiClient(server).post('/auth/delete-account', { email, password: TEST_PASSWORD, ...fields })

export async function getMemberPath(apiUser) {
  const { rows } = await apiUser.get('/members')
  return `/members/${rows.find((row) => row.email === apiUser.email).id}`
}

export const removeMember = async (owner, member) => owner.delete(await getMemberPath(member))
