import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sendDailyDigests } from '../../server/reminders/dailyDigest.js'
import { newMember, newOwner } from '../support/apiUser.js'
import { june } from '../support/dates.js'
import { scratchEnvironment, startDiskServer } from '../support/diskServer.js'
import { startSmtpServer } from '../support/smtpServer.js'

// 07:00 in London on the start date of the default event.
const DIGEST_TIME = june(10, 6)

const subscribeUser = (user) =>
  user.patch('/reminder-settings', { dailyEmail: true, timeZone: 'Europe/London' })

const getRecipients = (smtp) => smtp.messages.flatMap((message) => message.recipients)

/** Returns SMTP server options that reject the first recipient with `responseCode`. */
function rejectFirstRecipient(responseCode) {
  const errors = [Object.assign(new Error('Rejected'), { responseCode })]
  return { onRcptTo: (address, session, callback) => callback(errors.pop()) }
}

async function setUpDigest(testContext, smtpOptions) {
  const smtp = await startSmtpServer(smtpOptions)
  testContext.after(smtp.stop)
  const environment = scratchEnvironment({ PUBLIC_URL: 'https://decor.example' })
  const server = await startDiskServer(testContext, { environment })
  const owner = await newOwner(server)
  const event = await owner.book(await owner.addItem(), 1, { venue: 'Kew' })
  await subscribeUser(owner)

  const runDigests = (now, { services } = server) =>
    sendDailyDigests({ ...services, mailer: smtp.mailer, clock: () => Date.parse(now) })

  /** Starts another server on the same database, and stops it after its first background run. */
  async function runServerOnce(now) {
    const { stop } = await startDiskServer(testContext, { environment, now, mailer: smtp.mailer })
    await stop()
  }

  return { smtp, server, owner, event, runDigests, runServerOnce }
}

test('the digest is sent at 07:00 in the member’s time zone', async (t) => {
  const { smtp, owner, runDigests } = await setUpDigest(t)
  await runDigests(DIGEST_TIME)
  assert.deepEqual(getRecipients(smtp), [owner.email])
})

test('the digest is not sent at 06:59', async (t) => {
  const { smtp, runDigests } = await setUpDigest(t)
  await runDigests('2027-06-10T05:59:00.000Z')
  assert.deepEqual(smtp.messages, [])
})

test('the digest lists an event with its local time, client, venue and link', async (t) => {
  const { smtp, event, runDigests } = await setUpDigest(t)
  await runDigests(DIGEST_TIME)
  const expected = `TODAY\\s+Wedding\\s+Starts Thu,? 10 Jun, 11:00.*am\\s+Ada Obi, Kew\\s+https://decor.example/events/${event.id}`
  assert.match(smtp.messages[0].body, new RegExp(expected))
})

test('the subject counts the events in each section', async (t) => {
  const { smtp, owner, runDigests } = await setUpDigest(t)
  const pastEvent = await owner.book(await owner.addItem(), 1, { startAt: june(1), endAt: june(2) })
  await owner.setStatus(pastEvent, 'out')
  await runDigests(DIGEST_TIME)
  assert.match(smtp.messages[0].headers, /^Subject: Petal & Prop: 1 overdue, 1 today$/m)
})

test('a line break in the business name does not add a header', async (t) => {
  const { smtp, owner, runDigests } = await setUpDigest(t)
  await owner.patch('/workspace', { name: 'Petal\r\nBcc: other@example.com' })
  await runDigests(DIGEST_TIME)
  assert.doesNotMatch(smtp.messages[0].headers, /^Bcc/m)
})

test('a member who has not opted in gets no digest', async (t) => {
  const { smtp, server, owner, runDigests } = await setUpDigest(t)
  await newMember(server, owner)
  await runDigests(DIGEST_TIME)
  assert.deepEqual(getRecipients(smtp), [owner.email])
})

test('a member whose own workspace has no events gets no digest', async (t) => {
  const { smtp, server, owner, runDigests } = await setUpDigest(t)
  await subscribeUser(await newOwner(server))
  await runDigests(DIGEST_TIME)
  assert.deepEqual(getRecipients(smtp), [owner.email])
})

test('a new digest is sent on the next date', async (t) => {
  const { smtp, runDigests } = await setUpDigest(t)
  await runDigests(june(9, 6))
  await runDigests(DIGEST_TIME)
  assert.equal(smtp.messages.length, 2)
})

test('a restart does not repeat the digest', async (t) => {
  const { smtp, runServerOnce } = await setUpDigest(t)
  await runServerOnce(DIGEST_TIME)
  await runServerOnce(june(10, 9))
  assert.equal(smtp.messages.length, 1)
})

test('two servers on one database send one digest', async (t) => {
  const { smtp, runServerOnce } = await setUpDigest(t)
  await Promise.all([runServerOnce(DIGEST_TIME), runServerOnce(DIGEST_TIME)])
  assert.equal(smtp.messages.length, 1)
})

test('a change of time zone does not repeat the digest', async (t) => {
  const { smtp, owner, runDigests } = await setUpDigest(t)
  await runDigests(DIGEST_TIME)
  await owner.patch('/reminder-settings', { timeZone: 'America/New_York' })
  await runDigests(june(10, 11))
  assert.equal(smtp.messages.length, 1)
})

test('a temporary SMTP failure is retried', async (t) => {
  const { smtp, owner, runDigests } = await setUpDigest(t, rejectFirstRecipient(451))
  await assert.rejects(runDigests(DIGEST_TIME))
  await runDigests(june(10, 7))
  assert.deepEqual(getRecipients(smtp), [owner.email])
})

test('a permanently rejected address is skipped for the day', async (t) => {
  const { smtp, server, owner, runDigests } = await setUpDigest(t, rejectFirstRecipient(550))
  await subscribeUser(await newMember(server, owner))
  await assert.rejects(runDigests(DIGEST_TIME))
  await runDigests(june(10, 7))
  assert.equal(smtp.messages.length, 1)
})
