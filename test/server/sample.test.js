import assert from 'node:assert/strict'
import { test } from 'node:test'
import moment from 'moment'
import { makeSampleBusiness } from '../../dev/sample/index.js'
import { EVENT_STATUSES } from '../../rules/events/status.js'
import { apiClient } from '../support/apiUser.js'
import { startTestServer } from '../support/testServer.js'

// The first and last minutes of a week, since past events fall on Saturdays.
for (const localTime of ['2027-05-23T00:01', '2027-11-06T23:59']) {
  test(`the sample business has something in every state at ${localTime}`, async (t) => {
    const server = await startTestServer()
    t.after(() => server.stop())
    const now = moment(localTime).valueOf()
    const { token } = await makeSampleBusiness({ ...server, now })
    const list = async (path) => (await apiClient(server, token).get(path)).rows

    const items = await list('/items')
    assert.ok(items.length >= 40)
    assert.ok(items.every((item) => item.photoUrls.length > 0 && item.locationId))

    const events = await list('/events')
    const namesOf = (matches) => events.filter(matches).map((event) => event.name)
    assert.deepEqual(new Set(events.map((event) => event.status)), new Set(EVENT_STATUSES))
    assert.deepEqual(
      namesOf((event) => moment(event.startAt).isSame(now, 'day')),
      ['Okafor & Hale wedding'],
    )
    assert.deepEqual(
      namesOf((event) => event.status === 'out' && Date.parse(event.returnDueAt) < now),
      ['Maya’s sweet sixteen'],
    )
    assert.deepEqual(
      namesOf((event) => event.reservations?.some((line) => line.shortBy > 0)),
      ['Anika’s mehndi night'],
    )
  })
}
