import { test } from 'node:test'
import { assertCrashRecovery } from '../support/reliability/crashes.js'

test('SIGKILL under load loses no acknowledged write and leaves no partial write', async () => {
  await assertCrashRecovery({ killCount: 3, seed: 1 })
})
