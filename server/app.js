// Builds the Express app from the services that an entry point hands in.
import compression from 'compression'
import express from 'express'
import { createErrorHandler } from './http/errors.js'
import { createRouter } from './http/router.js'
import { securityHeaders } from './http/securityHeaders.js'
import { webApp } from './http/webApp.js'
import { servePhotos } from './photos/serve.js'
import { routes } from './routes.js'

// A smaller response fits in TCP's initial window, so compressing it would only add latency.
const COMPRESSION_THRESHOLD_BYTES = 4096

/** `mailer` is null where no mail server is set. */
export function createApp({ db, files, mailer, clock, log, settings }) {
  const app = express()
  app.set('trust proxy', settings.trustProxy)
  app.set('etag', false)
  app.use(securityHeaders())
  app.use(compression({ threshold: COMPRESSION_THRESHOLD_BYTES }))
  app.use('/api/v1', createRouter(routes, { db, files, mailer, clock, log, settings }))
  app.use('/photos', servePhotos(files))
  if (settings.webFolder) app.use(webApp(settings.webFolder))
  app.use(createErrorHandler(log))
  return app
}
