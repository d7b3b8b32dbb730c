// A write that the server has begun to serve, and whose body the test holds back.
import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'

/** Gives a function that sends the body and resolves to `{ status, body }`. */
export async function beginPost(server, { token }, path) {
  const outgoing = request(`${server.url}/api/v1${path}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, Expect: '100-continue' },
  })
  await once(outgoing, 'continue')
  return async (body) => {
    const [response] = await once(outgoing.end(JSON.stringify(body)), 'response')
    return { status: response.statusCode, body: await json(response) }
  }
}
