// Three users share three unreliable devices against the real server. `seed` selects the actions
// and the faults; the interleaving of concurrent HTTP requests varies between runs.
import { Refusal } from '../../../rules/refusal.js'
import { deleteOtherSessions } from '../../../server/accounts/sessionQueries.js'
import { newMember, newOwner } from '../apiUser.js'
import { startTestServer } from '../testServer.js'
import { plainPicture } from '../uploads.js'
import { assertCompleteUpToCursor, convergeDevices, fetchServerTables } from './convergence.js'
import { assertInvariants } from './invariants.js'
import { createLedger } from './ledger.js'
import { createRandom } from './random.js'
import { signIn } from './sessions.js'
import { createSimulatedDevice } from './simulatedDevice.js'
import * as userActions from './userActions.js'

const DEVICE_NAMES = ['phone', 'tablet', 'laptop']
const FAULT_PROBABILITY = 0.3
const STEPS_PER_CHECK = 3

const ACTION_WEIGHTS = {
  createItem: 3,
  patchItem: 12,
  deleteItem: 1,
  reserveUnit: 2,
  syncChanges: 8,
  resolveRejections: 2,
}
const WEIGHTED_ACTIONS = Object.entries(ACTION_WEIGHTS).flatMap(([actionName, weight]) =>
  Array(weight).fill(userActions[actionName]),
)

const FAULTS = [
  function toggleConnection({ simulatedDevice, random }) {
    simulatedDevice.network.isConnected = random.nextBoolean(0.6)
  },
  function killProcess({ simulatedDevice, random }) {
    simulatedDevice.killAfter(random.nextInteger(0, 14))
  },
  function limitStorage({ simulatedDevice, random }) {
    const freeBytes = random.nextBoolean(0.5) ? random.nextInteger(0, 600) : Infinity
    simulatedDevice.services.storage.setFreeBytes(freeBytes)
  },
  async function endSession({ simulatedDevice, random, server, accounts }) {
    if (random.nextBoolean(0.3)) await simulatedDevice.runInApp((device) => device.signOut())
    else deleteOtherSessions(server.services.db, random.pickElement(accounts).id, null)
  },
]

async function createWorkspace(server) {
  const owner = await newOwner(server)
  const members = await Promise.all([newMember(server, owner), newMember(server, owner)])
  const users = [owner, ...members]
  return {
    accounts: await Promise.all(users.map((user) => user.get('/account'))),
    bookableItem: await owner.addItem({ qtyOwned: 100_000 }),
    event: await owner.addEvent(),
    photoFile: new Blob([await plainPicture(8, 8).jpeg().toBuffer()]),
  }
}

async function runStep(context) {
  const { random, simulatedDevice, accounts, ledger } = context
  if (random.nextBoolean(FAULT_PROBABILITY)) await random.pickElement(FAULTS)(context)
  try {
    await simulatedDevice.runInApp((device) => {
      const { replica } = device.sessionStore.getState()
      if (!replica) return signIn(context, device, random.pickElement(accounts))
      return random.pickElement(WEIGHTED_ACTIONS)({ ...context, replica })
    })
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    if (error.code === 'storage_full') ledger.incrementCounter('storageFullErrors')
  }
}

async function checkReplica(context, simulatedDevice) {
  const replica = await simulatedDevice.runInApp((device) => device.sessionStore.getState().replica)
  if (replica) await assertCompleteUpToCursor(context, replica)
}

/** Throws when an invariant fails. Returns the counts of edits and of each injected fault. */
export async function runSimulation({ seed, stepCount }) {
  const server = await startTestServer()
  const random = createRandom(seed)
  const ledger = createLedger()
  const devices = DEVICE_NAMES.map((name) =>
    createSimulatedDevice(name, server, createRandom(random.nextInteger(1, 2 ** 30)), ledger),
  )
  try {
    const context = { server, random, ledger, ...(await createWorkspace(server)) }
    for (let step = 0; step < stepCount; step += 1) {
      const simulatedDevice = random.pickElement(devices)
      await runStep({ ...context, simulatedDevice })
      if (step % STEPS_PER_CHECK === 0) await checkReplica(context, simulatedDevice)
    }
    await convergeDevices(context, devices)
    assertInvariants(ledger, await fetchServerTables(context))
    return ledger.counters
  } finally {
    for (const simulatedDevice of devices) simulatedDevice.killAfter(0)
    await ledger.waitForRequests()
    await server.stop()
  }
}
