// Serves the built web app. Any page address gets index.html, so links and reloads work.
import express from 'express'

export function webApp(folder) {
  const router = express.Router()
  // These files carry a hash of their contents in their names.
  for (const hashed of ['/_expo', '/assets']) {
    router.use(hashed, express.static(folder + hashed, { immutable: true, maxAge: '1y' }))
  }
  router.use(express.static(folder))
  router.get(/^[^.]*$/, (request, response) => response.sendFile('index.html', { root: folder }))
  return router
}
