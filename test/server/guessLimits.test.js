import assert from 'node:assert/strict'
import { test } from 'node:test'
import { deleteAccount, sendSignIn, setUpTeam } from '../support/accounts.js'
import { apiClient, newMember, signUp, TEST_PASSWORD } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'

const FAILURE_LIMIT = 10

const runConcurrently = (count, task) =>
  Promise.all(Array.from({ length: count }, (_, index) => task(index)))

const exhaustSignInLimit = (server, email, headers) =>
  runConcurrently(FAILURE_LIMIT, () => sendSignIn(server, email, 'incorrect', headers))

/** Sends one more request than `limit`, and returns how many got a 429. */
async function countRateLimited(limit, sendRequest) {
  const responses = await runConcurrently(limit + 1, sendRequest)
  return responses.filter(({ status }) => status === 429).length
}

test('10 wrong passwords block sign-in, even with the correct one', async (t) => {
  const { server, owner } = await openBusiness(t)
  await exhaustSignInLimit(server, owner.email)
  assert.equal((await sendSignIn(server, owner.email.toUpperCase())).status, 429)
})

test('a blocked account does not block a colleague at the same IP address', async (t) => {
  const { server, owner, member } = await setUpTeam(t)
  await exhaustSignInLimit(server, owner.email)
  assert.equal((await sendSignIn(server, member.email)).status, 200)
})

test('wrong passwords from one IP address do not block the user at another', async (t) => {
  const { server, owner } = await openBusiness(t, { environment: { TRUST_PROXY: '1' } })
  await exhaustSignInLimit(server, owner.email, { 'X-Forwarded-For': '192.0.2.1' })
  const response = await sendSignIn(server, owner.email, TEST_PASSWORD, {
    'X-Forwarded-For': '192.0.2.2',
  })
  assert.equal(response.status, 200)
})

test('account deletion shares the sign-in limit', async (t) => {
  const { server, owner } = await openBusiness(t)
  await exhaustSignInLimit(server, owner.email)
  await assert.rejects(deleteAccount(server, owner), /429/)
})

test('wrong current passwords are limited to 10', async (t) => {
  const { owner } = await openBusiness(t)
  const body = { currentPassword: 'incorrect', newPassword: 'a new password' }
  const sendGuess = () => owner.send('post', '/account/password', body)
  assert.equal(await countRateLimited(FAILURE_LIMIT, sendGuess), 1)
})

test('wrong invite codes are limited to 10', async (t) => {
  const { server } = await openBusiness(t)
  const apiUser = await signUp(server)
  const sendGuess = () => apiUser.send('post', '/workspaces/join', { inviteCode: '00000000' })
  assert.equal(await countRateLimited(FAILURE_LIMIT, sendGuess), 1)
})

test('wrong reset codes from many IP addresses are limited to 50 per account', async (t) => {
  const { server, owner } = await openBusiness(t, { environment: { TRUST_PROXY: '1' } })
  const body = { email: owner.email, code: '00000000', password: 'a new password' }
  const sendGuess = (index) =>
    apiClient(server).send('post', '/auth/reset-password', body, {
      'X-Forwarded-For': `192.0.2.${index}`,
    })
  assert.equal(await countRateLimited(50, sendGuess), 1)
})

test('reset code requests for one address are limited to 3', async (t) => {
  const { server, owner } = await openBusiness(t, { mailer: { sendMail: async () => {} } })
  const requestCode = () =>
    apiClient(server).send('post', '/auth/forgot-password', { email: owner.email })
  assert.equal(await countRateLimited(3, requestCode), 1)
})

test('30 staff at one IP address sign up, join, mistype a password and sign in', async (t) => {
  const { server, owner } = await openBusiness(t)
  const statuses = await runConcurrently(30, async () => {
    const { email } = await newMember(server, owner)
    await sendSignIn(server, email, 'incorrect')
    return (await sendSignIn(server, email)).status
  })
  assert.deepEqual(statuses, Array(30).fill(200))
})
