import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { createTaskQueue } from '../../server/taskQueue.js'

/** Returns the number of running tasks that each of `taskCount` tasks saw when it started. */
function listRunningCounts(enqueueTask, taskCount) {
  let runningCount = 0
  async function runTask() {
    runningCount += 1
    const countAtStart = runningCount
    await yieldToEventLoop()
    runningCount -= 1
    return countAtStart
  }
  return Promise.all(Array.from({ length: taskCount }, () => enqueueTask(runTask)))
}

test('no more tasks run at once than the concurrency', async () => {
  const enqueueTask = createTaskQueue({ concurrency: 2 })
  assert.equal(Math.max(...(await listRunningCounts(enqueueTask, 5))), 2)
})

test('a drained queue has its full concurrency again', async () => {
  const enqueueTask = createTaskQueue({ concurrency: 2 })
  await listRunningCounts(enqueueTask, 5)
  assert.equal(Math.max(...(await listRunningCounts(enqueueTask, 5))), 2)
})

test('a task that fails does not block the next one', async () => {
  const enqueueTask = createTaskQueue({ concurrency: 1 })
  const tasks = [() => Promise.reject(new Error('Task failed')), async () => {}]
  const outcomes = await Promise.allSettled(tasks.map(enqueueTask))
  assert.deepEqual(
    outcomes.map((outcome) => outcome.status),
    ['rejected', 'fulfilled'],
  )
})
