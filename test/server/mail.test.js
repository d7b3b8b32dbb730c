import assert from 'node:assert/strict'
import { test } from 'node:test'
import nodemailer from 'nodemailer'
import { createSmtpMailer } from '../../server/mail/smtpMailer.js'
import { readSettings } from '../../server/settings.js'
import { setUpMailServer } from '../support/accounts.js'
import { newOwner } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { startDiskServer } from '../support/diskServer.js'
import { startSmtpServer } from '../support/smtpServer.js'

const INVITEE_EMAIL = 'noor@example.com'
const MAIL_FROM = 'festoon@example.com'

const sendInvitation = (owner, headers) =>
  owner.post('/workspace/invitations', { email: INVITEE_EMAIL }, headers)

async function receiveInvitation(t, { workspaceName = 'Petal & Prop', environment } = {}) {
  const { owner, smtpServer } = await setUpMailServer(t, { environment })
  await owner.patch('/workspace', { name: workspaceName })
  await sendInvitation(owner)
  return { owner, ...smtpServer.messages[0] }
}

/** Creating a transport opens no connection. */
function getTransportOptions(t, smtpUrl) {
  const createTransportSpy = t.mock.method(nodemailer, 'createTransport')
  createSmtpMailer({ smtpUrl, mailFrom: MAIL_FROM })
  return createTransportSpy.mock.calls[0].result.options
}

test('an invitation contains the invite code', async (t) => {
  const { owner, body } = await receiveInvitation(t)
  assert.match(body, new RegExp(`Enter the code ${owner.workspace.inviteCode}`))
})

test('an invitation links to PUBLIC_URL', async (t) => {
  const { body } = await receiveInvitation(t, {
    environment: { PUBLIC_URL: 'https://decor.example/' },
  })
  assert.match(body, / https:\/\/decor\.example /)
})

test('a line break in the workspace name adds no header', async (t) => {
  const { headers, recipients } = await receiveInvitation(t, {
    workspaceName: 'Petal\r\nBcc: other@example.com',
  })
  assert.doesNotMatch(headers, /^Bcc:/m)
  assert.deepEqual(recipients, [INVITEE_EMAIL])
})

test('an encoded word in the workspace name is not passed through in the subject', async (t) => {
  const workspaceName = '=?UTF-8?B?QmFuaw==?='
  const { headers } = await receiveInvitation(t, { workspaceName })
  assert.equal(headers.includes(workspaceName), false)
})

test('markup in the workspace name is sent as plain text', async (t) => {
  const { headers, body } = await receiveInvitation(t, { workspaceName: '<b>Petal</b>' })
  assert.match(headers, /^Content-Type: text\/plain/m)
  assert.match(body, /join <b>Petal<\/b> on Festoon/)
})

test('a retried invitation is sent once', async (t) => {
  const { owner, smtpServer } = await setUpMailServer(t)
  await sendInvitation(owner, { 'Idempotency-Key': 'invitation' })
  await sendInvitation(owner, { 'Idempotency-Key': 'invitation' })
  assert.equal(smtpServer.messages.length, 1)
})

test('an SMTP rejection is reported to the Owner', async (t) => {
  const onRcptTo = (address, session, callback) => callback(new Error('No such mailbox'))
  const { owner } = await setUpMailServer(t, { smtpOptions: { onRcptTo } })
  await assert.rejects(sendInvitation(owner), /503.*mail_failed/)
})

test('the log of a mail failure omits the recipient and the code', async (t) => {
  const mailer = { sendMail: ({ to, text }) => Promise.reject(new Error(`${to} ${text}`)) }
  const server = await startDiskServer(t, { mailer })
  const owner = await newOwner(server)
  await assert.rejects(sendInvitation(owner))
  assert.match(server.logged.join(), /sendMail failed/)
  assert.doesNotMatch(
    server.logged.join(),
    new RegExp(`${INVITEE_EMAIL}|${owner.workspace.inviteCode}`),
  )
})

test('without SMTP, an invitation fails with no_mailer', async (t) => {
  const { owner } = await openBusiness(t)
  await assert.rejects(sendInvitation(owner), /409.*no_mailer/)
})

test('the mailer decodes the password in SMTP_URL', async (t) => {
  const onAuth = t.mock.fn((auth, session, callback) => callback(null, { user: auth.username }))
  const smtpServer = await startSmtpServer({ onAuth, allowInsecureAuth: true })
  t.after(smtpServer.stop)
  const smtpUrl = smtpServer.smtpUrl.replace('//', '//festoon:p%23ss%40@')
  await createSmtpMailer({ smtpUrl, mailFrom: MAIL_FROM }).sendMail({
    to: INVITEE_EMAIL,
    subject: 'Hi',
    text: 'Hi',
  })
  assert.equal(onAuth.mock.calls[0].arguments[0].password, 'p#ss@')
})

test('the mailer requires TLS for a host that is not loopback', (t) => {
  assert.equal(getTransportOptions(t, 'smtp://mail.example:587').requireTLS, true)
})

test('requireTLS=false in SMTP_URL allows a cleartext relay', (t) => {
  assert.equal(getTransportOptions(t, 'smtp://relay.example?requireTLS=false').requireTLS, false)
})

test('SMTP_URL requires MAIL_FROM', () => {
  assert.throws(() => readSettings({ SMTP_URL: 'smtp://mail.example' }), /MAIL_FROM/)
})
