// Generates random sequences of writes with fast-check and runs each against a new server.
import fc from 'fast-check'
import * as backdropSteps from './backdropSteps.js'
import * as catalogSteps from './catalogSteps.js'
import * as eventSteps from './eventSteps.js'
import * as receiptSteps from './receiptSteps.js'
import { runSequence } from './sequence.js'

const STEP_BUILDERS = { ...backdropSteps, ...catalogSteps, ...eventSteps, ...receiptSteps }
const RANDOM_NUMBERS_PER_STEP = 40
const MAX_SEQUENCE_LENGTH = 200

export const STEP_WEIGHTS = {
  addItem: 1,
  editItem: 3,
  deleteItem: 2,
  addBackdrop: 2,
  editBackdrop: 1,
  deleteBackdrop: 1,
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
  recordPull: 1,
  checkIn: 12,
  find: 3,
  holdForRepair: 3,
  repair: 3,
  writeOff: 4,
  saveRentalReceipt: 3,
  saveDamageReceipt: 1,
  voidReceipt: 1,
}

const generateStep = (name) =>
  fc.record({
    name: fc.constant(name),
    randomNumbers: fc.array(fc.nat(9999), {
      minLength: RANDOM_NUMBERS_PER_STEP,
      maxLength: RANDOM_NUMBERS_PER_STEP,
    }),
  })

const weightedSteps = Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
  weight,
  arbitrary: generateStep(name),
}))

const sequenceArbitrary = fc
  .tuple(
    fc.tuple(...['addItem', 'addItem', 'addItem', 'addBackdrop'].map(generateStep)),
    fc.array(generateStep('switchCounting'), { maxLength: 1 }),
    fc.array(fc.oneof(...weightedSteps), { maxLength: MAX_SEQUENCE_LENGTH, size: 'max' }),
  )
  .map((parts) => parts.flat())

/** Returns `{ name, reuseStock, outcome }` per executed step. Throws on the first mismatch. */
export async function runModel({ seed, sequenceCount }) {
  const results = []
  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
    results.push(...(await runSequence(sequence, STEP_BUILDERS)))
  })
  const { failed, errorInstance } = await fc.check(property, {
    seed,
    numRuns: sequenceCount,
    unbiased: true,
    endOnFailure: true,
  })
  // The error lists the requests, which are easier to read than the counterexample's numbers.
  if (failed) throw new Error(`Model mismatch with seed=${seed}`, { cause: errorInstance })
  return results
}
