// Commits the writes that arrive in one turn of the event loop together, so that they share one
// fsync. They still run one after another, and none is acknowledged before the commit is durable.

/** Returns `enqueueWrite(work)`, which resolves to the result of the synchronous `work`. */
export function createGroupCommit(db) {
  const queue = []

  // A nested transaction is a savepoint, so a throw rolls back only this write.
  function runInSavepoint({ work }) {
    try {
      return { result: db.write(work) }
    } catch (error) {
      // Errors such as SQLITE_FULL can roll back the whole transaction.
      if (!db.sqlite.inTransaction) throw error
      return { error }
    }
  }

  function runInTransaction(writes) {
    try {
      // A single write needs no savepoint, which would journal every page that it changes.
      if (writes.length === 1) return [{ result: db.write(writes[0].work) }]
      return db.write(() => writes.map(runInSavepoint))
    } catch (error) {
      return writes.map(() => ({ error }))
    }
  }

  function commitQueue() {
    const writes = queue.splice(0)
    for (const [index, outcome] of runInTransaction(writes).entries()) {
      if ('error' in outcome) writes[index].reject(outcome.error)
      else writes[index].resolve(outcome.result)
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (queue.length === 0) setImmediate(commitQueue)
      queue.push({ work, resolve, reject })
    })
}
