// Builds the Express app from the services that an entry point hands in.
import express from 'express'
import { compressResponse } from './http/compression.js'
import { createErrorHandler } from './http/errors.js'
import { createRouter } from './http/router.js'
import { setPageSecurityHeaders } from './http/securityHeaders.js'
import { webApp } from './http/webApp.js'
import { servePhotos } from './photos/serve.js'
import { routes } from './routes.js'

/** `mailer` is null where no mail server is set. */
export function createApp({ db, files, mailer, clock, log, settings }) {
  const app = express()
  app.set('trust proxy', settings.trustProxy)
  app.set('etag', false)
  app.disable('x-powered-by')
  app.use('/api/v1', createRouter(routes, { db, files, mailer, clock, log, settings }))
  app.use(setPageSecurityHeaders, compressResponse)
  app.use('/photos', servePhotos(files))
  if (settings.webFolder) app.use(webApp(settings.webFolder))
  app.use(createErrorHandler(log))
  return app
}
