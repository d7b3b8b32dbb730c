import assert from 'node:assert/strict'
import { join } from 'node:path'
import { test } from 'node:test'
import { connect } from '../../server/db/connection.js'
import { scratchEnvironment } from '../support/diskServer.js'

/** `listCommittedNames` reads through a second connection, which sees only committed rows. */
function setUpDatabase(testContext) {
  const databaseFile = join(scratchEnvironment().DATA_DIR, 'test.db')
  const db = connect(databaseFile)
  db.sqlite.exec(`CREATE TABLE nodes (
    name TEXT PRIMARY KEY, parent TEXT REFERENCES nodes DEFERRABLE INITIALLY DEFERRED)`)
  const observer = connect(databaseFile)
  testContext.after(() => [db, observer].forEach((connection) => connection.close()))

  const insertNode = (name, parent = null) =>
    db.run('INSERT INTO nodes VALUES (?, ?)', name, parent)
  async function settleGroup(...writes) {
    const outcomes = await Promise.allSettled(writes.map((write) => db.enqueueWrite(write)))
    return outcomes.map((outcome) => outcome.reason?.code ?? outcome.status)
  }
  const listCommittedNames = () =>
    observer.all('SELECT name FROM nodes ORDER BY name').map((row) => row.name)
  return { db, insertNode, settleGroup, listCommittedNames }
}

test('a write resolves only after it is committed', async (t) => {
  const { db, insertNode, listCommittedNames } = setUpDatabase(t)
  await db.enqueueWrite(() => insertNode('a'))
  assert.deepEqual(listCommittedNames(), ['a'])
})

test('writes from one turn of the event loop share one commit', async (t) => {
  const { db, insertNode, listCommittedNames } = setUpDatabase(t)
  db.enqueueWrite(() => insertNode('a'))
  assert.deepEqual(await db.enqueueWrite(listCommittedNames), [])
})

test('a write sees the earlier writes of its group', async (t) => {
  const { db, insertNode } = setUpDatabase(t)
  db.enqueueWrite(() => insertNode('a'))
  assert.deepEqual(await db.enqueueWrite(() => db.all('SELECT name FROM nodes')), [{ name: 'a' }])
})

test('a write that throws is rolled back alone', async (t) => {
  const { insertNode, settleGroup, listCommittedNames } = setUpDatabase(t)
  const outcomes = await settleGroup(
    () => insertNode('a'),
    () => [insertNode('b'), insertNode('b')],
    () => insertNode('c'),
  )
  assert.deepEqual(outcomes, ['fulfilled', 'SQLITE_CONSTRAINT_PRIMARYKEY', 'fulfilled'])
  assert.deepEqual(listCommittedNames(), ['a', 'c'])
})

test('a failed commit rejects every write of its group', async (t) => {
  const { insertNode, settleGroup, listCommittedNames } = setUpDatabase(t)
  const outcomes = await settleGroup(
    () => insertNode('a'),
    () => insertNode('b', 'unknown parent'),
  )
  assert.deepEqual(outcomes, Array(2).fill('SQLITE_CONSTRAINT_FOREIGNKEY'))
  assert.deepEqual(listCommittedNames(), [])
})

test('an error that aborts the transaction rejects every write of its group', async (t) => {
  const { db, insertNode, settleGroup, listCommittedNames } = setUpDatabase(t)
  const outcomes = await settleGroup(
    () => insertNode('a'),
    () => db.run("INSERT OR ROLLBACK INTO nodes (name) VALUES ('a')"),
    () => insertNode('c'),
  )
  assert.deepEqual(outcomes, Array(3).fill('SQLITE_CONSTRAINT_PRIMARYKEY'))
  assert.deepEqual(listCommittedNames(), [])
})

// In memory, the cost of a savepoint's journal is quadratic in the number of statements.
test('savepoint journals are not forced into memory', (t) => {
  const { db } = setUpDatabase(t)
  assert.equal(db.sqlite.pragma('temp_store', { simple: true }), 0)
})
