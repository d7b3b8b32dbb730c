// A person who uses the API, with shortcuts for setting a scene.
import { randomUUID } from 'node:crypto'
import axios from 'axios'
import { june } from './dates.js'

export const TEST_PASSWORD = 'garlands and lanterns'

/** `send` gives `{ status, body, headers }`. The verbs give the body, and throw unless it is 2xx. */
export function apiClient(server, token) {
  async function send(method, path, data, headers = {}) {
    const reply = await axios({
      method,
      url: `${server.url}/api/v1${path}`,
      data,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      proxy: false,
      validateStatus: null,
    })
    return { status: reply.status, body: reply.data, headers: reply.headers }
  }
  const succeed = (method) => async (path, data, headers) => {
    const { status, body } = await send(method, path, data, headers)
    if (status >= 300) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`)
    return body
  }
  return {
    send,
    get: succeed('get'),
    post: succeed('post'),
    patch: succeed('patch'),
    delete: succeed('delete'),
  }
}

function withShortcuts(api) {
  const addEvent = (fields) =>
    api.post('/events', {
      name: 'Wedding',
      clientName: 'Ada Obi',
      startAt: june(10),
      endAt: june(11),
      ...fields,
    })
  return {
    ...api,
    addItem: (fields) =>
      api.post('/items', { name: 'Gold arch', qtyOwned: 2, rentalPrice: '150.00', ...fields }),
    addEvent,
    /** An event with `qty` of `item` already reserved. */
    book: (item, qty, fields) => addEvent({ lines: [{ itemId: item.id, qty }], ...fields }),
    tryToReserve: (event, item, qty) =>
      api.send('post', `/events/${event.id}/reservations`, { lines: [{ itemId: item.id, qty }] }),
    setStatus: (event, status) => api.post(`/events/${event.id}/status`, { status }),
    /** `counts` are in the order of the event's lines. */
    checkIn: (event, ...counts) =>
      api.post(`/events/${event.id}/check-ins`, {
        lines: counts.map((count, index) => ({
          reservationId: event.reservations[index].id,
          ...count,
        })),
      }),
    available: async (item, from, to) =>
      (await api.get(`/availability?from=${from}&to=${to}&itemIds=${item.id}`)).rows[0].available,
  }
}

export async function signUp(server, email = `${randomUUID()}@example.com`) {
  const { token, user } = await apiClient(server).post('/auth/sign-up', {
    email,
    password: TEST_PASSWORD,
  })
  return { ...withShortcuts(apiClient(server, token)), token, user, email }
}

/** Signs in to an existing account that has a workspace. */
export async function signInUser(server, email) {
  const credentials = { email, password: TEST_PASSWORD }
  const { token, user } = await apiClient(server).post('/auth/sign-in', credentials)
  const client = withShortcuts(apiClient(server, token))
  return { ...client, token, user, email, workspace: await client.get('/workspace') }
}

export async function newOwner(server, { email, ...business } = {}) {
  const owner = await signUp(server, email)
  return {
    ...owner,
    workspace: await owner.post('/workspaces', { name: 'Petal & Prop', ...business }),
  }
}

export async function newMember(server, owner, email) {
  const member = await signUp(server, email)
  const { inviteCode } = await owner.get('/workspace')
  return { ...member, workspace: await member.post('/workspaces/join', { inviteCode }) }
}
