// Limits how many memory-intensive tasks run at once.

/** Returns `enqueueTask(task)`, which settles as the async `task` does. Tasks start in FIFO order. */
export function createTaskQueue({ concurrency }) {
  const waitingResolvers = []
  let runningCount = 0

  return async function enqueueTask(task) {
    if (runningCount < concurrency) runningCount += 1
    else await new Promise((resolve) => waitingResolvers.push(resolve))
    try {
      return await task()
    } finally {
      const startNextTask = waitingResolvers.shift()
      if (startNextTask) startNextTask()
      else runningCount -= 1
    }
  }
}
