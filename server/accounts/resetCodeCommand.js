// `npm run reset-code -- <email>` prints a password reset code, for a server without SMTP.
import { existsSync } from 'node:fs'
import { email as emailSchema, RESET_CODE_TTL_MINUTES } from '../../rules/schemas/accounts.js'
import { connect } from '../db/connection.js'
import { readSettings } from '../settings.js'
import { issueResetCode } from './passwordActions.js'

function printResetCode(emailArgument) {
  const { data: email } = emailSchema.safeParse(emailArgument)
  if (!email) throw new Error('Usage: npm run reset-code -- <email>')
  const { databaseFile } = readSettings(process.env)
  if (!existsSync(databaseFile)) throw new Error(`${databaseFile} does not exist. Check DATA_DIR.`)

  const db = connect(databaseFile)
  const { code, userId } = db.write(() => issueResetCode({ db, now: Date.now() }, email))
  db.close()
  if (!userId) throw new Error(`No account has the address ${email}.`)
  console.log(`Reset code for ${email}: ${code}`)
  console.log(`It is single-use and expires in ${RESET_CODE_TTL_MINUTES} minutes.`)
}

try {
  printResetCode(process.argv[2])
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
