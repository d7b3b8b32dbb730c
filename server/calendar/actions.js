// A member's private calendar feed: its address, and its contents.
import { notFound } from '../../rules/refusal.js'
import { DAY, toIso } from '../../rules/time.js'
import { readPages } from '../db/pagedRows.js'
import { streamResponse } from '../http/streamResponse.js'
import { randomToken } from '../secrets.js'
import { generateFeed } from './feed.js'
import {
  deleteFeedToken,
  FEED_EVENTS_QUERY,
  findFeedWorkspace,
  getFeedToken,
  saveFeedToken,
} from './queries.js'

const HISTORY_MS = 90 * DAY

/** Returns `{ path }`, relative to the server's address, or null when the feed is off. */
export function getFeedPath(call) {
  const token = getFeedToken(call)
  return { path: token ? `/api/v1/calendars/${token}/events.ics` : null }
}

export function renewFeed(call) {
  saveFeedToken(call, randomToken())
  return getFeedPath(call)
}

export function disableFeed(call) {
  deleteFeedToken(call)
  return getFeedPath(call)
}

export function sendFeed({ db, params, now, settings }, response) {
  const workspace = findFeedWorkspace(db, params.token)
  if (!workspace) throw notFound('calendar')
  const since = toIso(now - HISTORY_MS)
  const eventPages = readPages({ db, workspaceId: workspace.id }, FEED_EVENTS_QUERY, { since })
  const context = { calendarName: workspace.name, now, publicUrl: settings.publicUrl }
  return streamResponse(response.type('text/calendar'), generateFeed(eventPages, context))
}
