import { after, before, test } from 'node:test'
import {
  assertKeyAppliedOnce,
  assertNoOverbooking,
  assertSequentialReceipts,
  startCluster,
} from '../support/reliability/races.js'

let cluster

before(async () => {
  cluster = await startCluster()
})

after(() => cluster.stopCluster())

test('of 64 clients on two processes, exactly one gets the last unit', async () => {
  await assertNoOverbooking(cluster, 1)
})

test('of 64 clients on two processes, exactly 20 get the last 20 units', async () => {
  await assertNoOverbooking(cluster, 20)
})

test('two processes never repeat or skip a receipt number', async () => {
  await assertSequentialReceipts(cluster)
})

test('two processes apply one idempotency key once', async () => {
  await assertKeyAppliedOnce(cluster)
})
