// Applies one sequence of steps to the model and to the API, and compares them after each step.
import assert from 'node:assert/strict'
import { createStock } from '../../../rules/availability.js'
import { newOwner } from '../apiUser.js'
import { createSignedInDevice } from '../testDevice.js'
import { startTestServer } from '../testServer.js'
import {
  checkDevice,
  checkNothingOverbooked,
  checkServer,
  checkVerdict,
  expectationsOf,
  isoOf,
} from './checks.js'
import { lineOf } from './counting.js'
import { diceOf } from './dice.js'
import { Refused } from './eventWrites.js'

// The device is replaced at this interval, so that both initial and incremental sync are checked.
const STEPS_PER_DEVICE = 20

const EMPTY_MODEL = {
  now: 0,
  reuseStock: false,
  items: [],
  backdrops: [],
  events: [],
  receipts: [],
}

const convertHoursToIso = (body) =>
  body &&
  JSON.parse(JSON.stringify(body), (key, value) =>
    key.endsWith('At') && value !== null ? isoOf(value) : value,
  )

/** Returns the `Refused` error that `step.apply` throws, or null if the model accepts the step. */
function applyToModel(step) {
  try {
    step.apply()
    return null
  } catch (error) {
    if (error instanceof Refused) return error
    throw error
  }
}

function copyServerIds(model, responseBody) {
  for (const record of [...model.items, ...model.backdrops, ...model.events, ...model.receipts]) {
    record.id ??= responseBody.id
  }
  const event = model.events.find(({ id }) => id === responseBody.id)
  for (const { id, itemId } of responseBody.reservations ?? []) {
    const line = lineOf(event, itemId)
    if (line) line.id = id
  }
}

function assertExpectedFields(responseBody, expectedFields = {}) {
  for (const [fieldName, expected] of Object.entries(expectedFields)) {
    assert.equal(responseBody[fieldName], expected, `Unexpected response field: ${fieldName}`)
  }
}

function pickWindow(model, random) {
  const from = random.oneIn(10) ? random.between(0, model.now) : model.now + random.between(-10, 90)
  return { from, until: from + random.between(1, 60) }
}

async function assertStateMatches({ server, owner, replica }, model, window) {
  const expected = expectationsOf(model, window)
  await Promise.all([checkServer(owner, expected), replica.pullChanges()])

  const { items, events, workspaces } = replica.recordsStore.getState()
  const { reuseStock } = workspaces.get(replica.workspaceId)
  const now = server.services.clock()
  const stock = createStock({ items, events: events.values(), reuseStock, now })
  checkDevice(stock, [...events.values()], expected)
}

/** Sends `step`, which was built on `nextModel`. Returns the resulting `{ model, outcome }`. */
async function runStep({ server, owner }, step, previousModel, nextModel) {
  const [method, path, body] = step.request
  const refusal = applyToModel(step)
  server.setTime(isoOf(nextModel.now))
  const response = await owner.send(method, path, convertHoursToIso(body))
  checkVerdict(response, refusal)
  if (refusal) return { model: previousModel, outcome: response.body.error.code }

  copyServerIds(nextModel, response.body)
  assertExpectedFields(response.body, step.expectedFields)
  if (!step.isFact) checkNothingOverbooked(previousModel, nextModel)
  return { model: nextModel, outcome: 'saved' }
}

/** Returns `{ name, reuseStock, outcome }` per step. A step with no eligible record is skipped. */
export async function runSequence(sequence, stepBuilders) {
  const server = await startTestServer()
  const requestLog = []
  const results = []
  let model = EMPTY_MODEL
  try {
    const owner = await newOwner(server)
    const system = { server, owner, replica: null }
    for (const { name, randomNumbers } of sequence) {
      const random = diceOf(randomNumbers)
      const nextModel = structuredClone(model)
      const step = stepBuilders[name](nextModel, random)
      if (!step) continue
      requestLog.push(`hour ${model.now}: ${JSON.stringify(step.request)}`)
      const result = await runStep(system, step, model, nextModel)
      model = result.model
      if (results.length % STEPS_PER_DEVICE === 0) {
        system.replica = (await createSignedInDevice(server, owner)).replica
      }
      await assertStateMatches(system, model, pickWindow(model, random))
      results.push({ name, reuseStock: model.reuseStock, outcome: result.outcome })
    }
    return results
  } catch (error) {
    throw new Error(`Failed after these requests:\n${requestLog.join('\n')}`, { cause: error })
  } finally {
    await server.stop()
  }
}
