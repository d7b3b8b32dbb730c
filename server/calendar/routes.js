// Each member's calendar feed. The token in its address is its only credential.
import { MINUTE } from '../../rules/time.js'
import { disableFeed, getFeedPath, renewFeed, sendFeed } from './actions.js'

const FEED_RATE_LIMIT = { windowMs: MINUTE, limit: 120, key: ({ address }) => address }

export const calendarRoutes = [
  { method: 'get', path: '/calendar-feed', access: 'member', handle: getFeedPath },
  { method: 'post', path: '/calendar-feed', access: 'member', handle: renewFeed },
  { method: 'delete', path: '/calendar-feed', access: 'member', handle: disableFeed },
  {
    method: 'get',
    path: '/calendars/:token/events.ics',
    access: 'public',
    limits: [FEED_RATE_LIMIT],
    send: sendFeed,
  },
]
