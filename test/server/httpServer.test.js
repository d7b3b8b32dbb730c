import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import express from 'express'
import { createHttpServer } from '../../server/http/httpServer.js'

for (const [argumentIndex, name] of ['request', 'response'].entries()) {
  test(`Express does not change the prototype of a ${name}`, async (t) => {
    const app = express().get('/', (request, response) => response.json({}))
    const server = createHttpServer(app).listen(0, '127.0.0.1')
    t.after(() => server.close())
    await once(server, 'listening')
    const prototypes = []
    const recordPrototype = (...values) =>
      prototypes.push(Object.getPrototypeOf(values[argumentIndex]))
    server.prependListener('request', recordPrototype).on('request', recordPrototype)

    await fetch(`http://127.0.0.1:${server.address().port}`)

    const [prototypeBefore, prototypeAfter] = prototypes
    assert.equal(prototypeAfter, prototypeBefore)
  })
}
