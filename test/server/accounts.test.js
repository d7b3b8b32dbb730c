import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sendSignIn } from '../support/accounts.js'
import { apiClient, signUp, TEST_PASSWORD } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'

const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, newPassword: 'a new password' }

test('sign-in ignores the case and outer whitespace of the address', async (t) => {
  const { server, owner } = await openBusiness(t)
  const response = await sendSignIn(server, ` ${owner.email.toUpperCase()} `)
  assert.equal(response.body.user.id, owner.user.id)
})

test('sign-up rejects an address that differs only in case', async (t) => {
  const { server, owner } = await openBusiness(t)
  await assert.rejects(signUp(server, owner.email.toUpperCase()), /409.*email_taken/)
})

test('sign-up rejects a password of 7 characters', async (t) => {
  const { server } = await openBusiness(t)
  const body = { email: 'noor@example.com', password: '1234567' }
  await assert.rejects(apiClient(server).post('/auth/sign-up', body), /400.*at least 8/)
})

test('sign-in gives the same error for a wrong password and an unknown address', async (t) => {
  const { server, owner } = await openBusiness(t)
  const wrongPassword = await sendSignIn(server, owner.email, 'incorrect')
  const unknownAddress = await sendSignIn(server, 'nobody@example.com')
  assert.deepEqual(wrongPassword.body, unknownAddress.body)
})

test('sign-out revokes the token', async (t) => {
  const { owner } = await openBusiness(t)
  await owner.post('/auth/sign-out')
  await assert.rejects(owner.get('/account'), /401.*no_session/)
})

test('a password change replaces the password', async (t) => {
  const { server, owner } = await openBusiness(t)
  await owner.post('/account/password', PASSWORD_CHANGE)
  assert.equal((await sendSignIn(server, owner.email, PASSWORD_CHANGE.newPassword)).status, 200)
  assert.equal((await sendSignIn(server, owner.email, TEST_PASSWORD)).status, 401)
})

test('a password change revokes only the other sessions', async (t) => {
  const { server, owner } = await openBusiness(t)
  const otherSession = (await sendSignIn(server, owner.email)).body
  await owner.post('/account/password', PASSWORD_CHANGE)
  await assert.rejects(apiClient(server, otherSession.token).get('/account'), /401.*no_session/)
  assert.equal((await owner.send('get', '/account')).status, 200)
})

test('a password change requires the current password', async (t) => {
  const { owner } = await openBusiness(t)
  const body = { ...PASSWORD_CHANGE, currentPassword: 'incorrect' }
  await assert.rejects(owner.post('/account/password', body), /400.*currentPassword/)
})
