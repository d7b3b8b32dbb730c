import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { MINUTE, toIso } from '../../rules/time.js'
import { sendSignIn, setUpMailServer } from '../support/accounts.js'
import { apiClient, signUp, TEST_PASSWORD } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { startDiskServer } from '../support/diskServer.js'
import { extractResetCode } from '../support/smtpServer.js'

const COMMAND_PATH = fileURLToPath(
  new URL('../../server/accounts/resetCodeCommand.js', import.meta.url),
)
const NEW_PASSWORD = 'a new password'
const UNKNOWN_EMAIL = 'nobody@example.com'
const INVALID_CODE_ERROR = /400.*no longer works/

const requestCode = (server, email) =>
  apiClient(server).send('post', '/auth/forgot-password', { email })

const resetPassword = (server, email, code) =>
  apiClient(server).post('/auth/reset-password', { email, code, password: NEW_PASSWORD })

const runResetCommand = (server, email) =>
  promisify(execFile)(process.execPath, [COMMAND_PATH, email], { env: server.environment })

async function setUpMailedCode(t) {
  const { server, owner, smtpServer } = await setUpMailServer(t)
  await requestCode(server, owner.email)
  return { server, owner, smtpServer, code: extractResetCode(await smtpServer.waitForMessage()) }
}

async function submitWrongCodes(server, email, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await assert.rejects(resetPassword(server, email, '00000000'), INVALID_CODE_ERROR)
  }
}

test('the mailed code sets a new password', async (t) => {
  const { server, owner, code } = await setUpMailedCode(t)
  await resetPassword(server, owner.email, code)
  assert.equal((await sendSignIn(server, owner.email, NEW_PASSWORD)).status, 200)
})

test('a reset revokes the existing sessions', async (t) => {
  const { server, owner, code } = await setUpMailedCode(t)
  await resetPassword(server, owner.email, code)
  await assert.rejects(owner.get('/account'), /401.*no_session/)
})

test('a code works once, even for concurrent requests', async (t) => {
  const { server, owner, code } = await setUpMailedCode(t)
  const results = await Promise.allSettled([
    resetPassword(server, owner.email, code),
    resetPassword(server, owner.email, code),
  ])
  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected'])
})

test('a code expires after 30 minutes', async (t) => {
  const { server, owner, code } = await setUpMailedCode(t)
  server.setTime(toIso(server.services.clock() + 30 * MINUTE))
  await assert.rejects(resetPassword(server, owner.email, code), INVALID_CODE_ERROR)
})

test('a code still works after 4 wrong attempts', async (t) => {
  const { server, owner, code } = await setUpMailedCode(t)
  await submitWrongCodes(server, owner.email, 4)
  assert.equal((await resetPassword(server, owner.email, code)).user.id, owner.user.id)
})

test('5 wrong attempts invalidate a code', async (t) => {
  const { server, owner, code } = await setUpMailedCode(t)
  await submitWrongCodes(server, owner.email, 5)
  await assert.rejects(resetPassword(server, owner.email, code), INVALID_CODE_ERROR)
})

test('a new code invalidates the previous one', async (t) => {
  const { server, owner, smtpServer, code } = await setUpMailedCode(t)
  await requestCode(server, owner.email)
  await smtpServer.waitForMessage(1)
  await assert.rejects(resetPassword(server, owner.email, code), INVALID_CODE_ERROR)
})

test('a password change invalidates a code', async (t) => {
  const { server, owner, code } = await setUpMailedCode(t)
  await owner.post('/account/password', {
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
  })
  await assert.rejects(resetPassword(server, owner.email, code), INVALID_CODE_ERROR)
})

test('a code does not work for another account', async (t) => {
  const { server, code } = await setUpMailedCode(t)
  const otherUser = await signUp(server)
  await assert.rejects(resetPassword(server, otherUser.email, code), INVALID_CODE_ERROR)
})

test('the response is the same for an unknown address, even while SMTP hangs', async (t) => {
  const mailer = { sendMail: () => new Promise(() => {}) }
  const { server, owner } = await openBusiness(t, { mailer })
  for (const email of [owner.email, UNKNOWN_EMAIL]) {
    const { status, body } = await requestCode(server, email)
    assert.deepEqual({ status, body }, { status: 200, body: {} })
  }
})

test('an unknown address receives no mail', async (t) => {
  const { server, owner, smtpServer } = await setUpMailServer(t)
  await requestCode(server, UNKNOWN_EMAIL)
  await requestCode(server, owner.email)
  assert.deepEqual((await smtpServer.waitForMessage()).recipients, [owner.email])
})

test('without SMTP, requesting a code fails with no_mailer', async (t) => {
  const { server, owner } = await openBusiness(t)
  assert.equal((await requestCode(server, owner.email)).body.error.code, 'no_mailer')
})

test('the command prints a code that the running server accepts', async (t) => {
  // The command reads the system clock, so the server's clock must not be ahead of it.
  const server = await startDiskServer(t, { now: toIso(0) })
  const { email } = await signUp(server)
  const { stdout } = await runResetCommand(server, email)
  const [, code] = /: (\w{8})$/m.exec(stdout)
  assert.equal((await resetPassword(server, email, code)).user.email, email)
})

test('the command fails for an unknown address', async (t) => {
  const server = await startDiskServer(t)
  await assert.rejects(runResetCommand(server, UNKNOWN_EMAIL), /No account has the address/)
})
