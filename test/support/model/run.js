// Drives the real API with random sequences of writes, in step with the naive model.
import fc from 'fast-check'
import { newOwner } from '../apiUser.js'
import { startTestServer } from '../testServer.js'
import * as catalog from './catalogSteps.js'
import {
  checkNothingOverbooked,
  checkServer,
  checkVerdict,
  expectationsOf,
  isoOf,
} from './checks.js'
import { lineOf } from './counting.js'
import { diceOf } from './dice.js'
import * as events from './eventSteps.js'
import { Refused } from './eventWrites.js'

const STEPS = { ...catalog, ...events }

export const WEIGHTS = {
  addItem: 1,
  editItem: 3,
  deleteItem: 2,
  addBackdrop: 2,
  switchCounting: 1,
  wait: 8,
  createEvent: 9,
  duplicate: 2,
  move: 8,
  reserve: 7,
  deploy: 5,
  fix: 3,
  editLine: 6,
  removeLine: 2,
  removeBackdrop: 2,
  setStatus: 13,
  checkIn: 12,
  find: 3,
  holdForRepair: 3,
  repair: 3,
  writeOff: 4,
}

const stepOf = (name) =>
  fc.record({
    name: fc.constant(name),
    numbers: fc.noShrink(fc.array(fc.nat(9999), { minLength: 40, maxLength: 40 })),
  })
const anyStep = fc.oneof(
  ...Object.entries(WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: stepOf(name) })),
)

const withRealTimes = (body) =>
  body &&
  JSON.parse(JSON.stringify(body), (key, value) =>
    key.endsWith('At') && value !== null ? isoOf(value) : value,
  )

function refusalFrom(apply) {
  try {
    apply()
    return null
  } catch (error) {
    if (error instanceof Refused) return error
    throw error
  }
}

function adoptIds(model, reply) {
  for (const record of [...model.items, ...model.backdrops, ...model.events]) record.id ??= reply.id
  const event = model.events.find(({ id }) => id === reply.id)
  for (const { id, itemId } of reply.reservations ?? []) {
    Object.assign(lineOf(event, itemId) ?? {}, { id })
  }
}

async function play({ server, owner }, steps, tally) {
  let model = { now: 0, reuseStock: false, items: [], backdrops: [], events: [] }
  const story = []
  try {
    for (const { name, numbers } of steps) {
      const dice = diceOf(numbers)
      const next = structuredClone(model)
      const step = STEPS[name](next, dice)
      if (!step) continue
      const [method, path, body] = step.request
      const refusal = refusalFrom(step.apply)
      story.push(`hour ${next.now}: ${JSON.stringify(step.request)} ${refusal?.message ?? ''}`)

      server.setTime(isoOf(next.now))
      const reply = await owner.send(method, path, withRealTimes(body))
      checkVerdict(reply, refusal)
      if (!refusal) {
        adoptIds(next, reply.body)
        if (!step.isFact) checkNothingOverbooked(model, next)
        model = next
      }

      const from = dice.oneIn(10) ? dice.between(0, model.now) : model.now + dice.between(-10, 90)
      const expected = expectationsOf(model, { from, until: from + dice.between(1, 60) })
      await checkServer(owner, expected)
      tally({ name, reuseStock: model.reuseStock, outcome: reply.body.error?.code ?? 'saved' })
    }
  } catch (error) {
    throw new Error(`After these writes:\n${story.join('\n')}`, { cause: error })
  }
}

/** Gives `{ name, reuseStock, outcome }` for each step taken. A disagreement throws its story. */
export async function runModel({ seed, runs, longest }) {
  const taken = []
  const property = fc.asyncProperty(
    fc.tuple(stepOf('addItem'), stepOf('addItem'), stepOf('addItem'), stepOf('addBackdrop')),
    fc.array(stepOf('switchCounting'), { maxLength: 1 }),
    fc.array(anyStep, { maxLength: longest, size: 'max' }),
    async (...parts) => {
      const server = await startTestServer()
      try {
        await play({ server, owner: await newOwner(server) }, parts.flat(), (step) =>
          taken.push(step),
        )
      } finally {
        await server.stop()
      }
    },
  )
  await fc.assert(property, { seed, numRuns: runs, unbiased: true, endOnFailure: true })
  return taken
}
