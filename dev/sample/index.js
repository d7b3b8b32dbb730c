// A sample decor business, made through the API by living its last year and a bit in order.
import { DAY, toIso } from '../../rules/time.js'
import { makeCatalog } from './catalog.js'
import { createClient } from './client.js'
import { eventPlans } from './events.js'
import { uploadPicture } from './files.js'
import { stepsOf } from './steps.js'

export const SAMPLE_LOGINS = [
  { role: 'Owner', email: 'nora@wildrose.example', password: 'sample-owner' },
  { role: 'Member', email: 'sam@wildrose.example', password: 'sample-member' },
]

const BUSINESS = {
  taxPct: 8.25,
  address: '418 Foundry Lane, Unit 6\nRiverside, CA 92501',
  contact: '(951) 555-0100\nhello@wildrose.example',
  terms:
    'The balance is due within 14 days. Please have everything packed and ready at the return time. Missing or damaged pieces are charged at their replacement cost.',
}

const AGE = 460 * DAY
const SIGN_IN_EVERY = 80 * DAY

/** `setTime(iso)` sets the server's clock, which ends at `now`. Gives the Owner's `{ token, user }`. */
export async function makeSampleBusiness({ url, now, setTime }) {
  const [owner, member] = SAMPLE_LOGINS.map((login) => createClient(url, login))
  let signedInAt = now - AGE
  await setTime(toIso(signedInAt))
  await Promise.all([owner.signUp(), member.signUp()])
  const { inviteCode } = await owner.post('/workspaces', { name: 'Wild Rose Event Decor' })
  await member.post('/workspaces/join', { inviteCode })
  await owner.patch('/workspace', { ...BUSINESS, logoUrl: await uploadPicture(owner, 'logo') })
  const ids = await makeCatalog(owner)

  const steps = eventPlans(now).flatMap((plan) => stepsOf(plan, { owner, member, ids, now }))
  for (const { at, run } of steps.sort((first, second) => first.at - second.at)) {
    await setTime(toIso(at))
    if (at - signedInAt > SIGN_IN_EVERY) {
      await Promise.all([owner.signIn(), member.signIn()])
      signedInAt = at
    }
    await run()
  }

  await setTime(toIso(now))
  return owner.signIn()
}
