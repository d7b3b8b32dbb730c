import { extractResetCode, startSmtpServer } from '../support/smtpServer.js'
import { startTestServer } from '../support/testServer.js'
import { test as baseTest, expect, getField, pressButton } from './fixtures.js'

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  async smtpServer({}, provide) {
    const smtpServer = await startSmtpServer()
    await provide(smtpServer)
    await smtpServer.stop()
  },
  async server({ smtpServer }, provide) {
    const server = await startTestServer({ mailer: smtpServer.mailer })
    await provide(server)
    await server.stop()
  },
})

test('a user resets a forgotten password with the mailed code', async ({
  page,
  owner,
  smtpServer,
  openApp,
}) => {
  await openApp(page)
  await getField(page, 'E-mail').fill(owner.email)
  await pressButton(page, 'Forgot password')
  await pressButton(page, 'E-mail me a code')
  await getField(page, 'Reset code').fill(extractResetCode(await smtpServer.waitForMessage()))
  await getField(page, 'New password').fill('a new password')
  await pressButton(page, 'Save and sign in')
  await expect(page.getByRole('tab', { name: 'Home', includeHidden: true })).toBeVisible()
})

test('the Owner e-mails an invite', async ({ page, owner, smtpServer, signIn }) => {
  await signIn(page, owner, '/team')
  await pressButton(page, 'E-mail an invite')
  await getField(page, 'E-mail').fill(' Noor@Example.com')
  await pressButton(page, 'Send invite')
  expect((await smtpServer.waitForMessage()).recipients).toEqual(['noor@example.com'])
})
