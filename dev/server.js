// The dev entry point for the server: mail goes to the console, and CORS allows Expo's origin.
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import cors from 'cors'
import express from 'express'
import pino from 'pino'
import { createApp } from '../server/app.js'
import { readSettings } from '../server/settings.js'
import { startServer } from '../server/start.js'
import { makeSampleBusiness } from './sample/index.js'

const DATA_DIR = fileURLToPath(new URL('./data', import.meta.url))

const consoleMailer = {
  sendMail: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
}

// The sample data includes past events, so it is seeded through a second listener with a fake clock.
async function seedSampleData(services) {
  const now = Date.now()
  let fakeTime = now
  const server = createApp({ ...services, clock: () => fakeTime }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  await makeSampleBusiness({
    url: `http://127.0.0.1:${server.address().port}`,
    now,
    setTime(isoTime) {
      fakeTime = Date.parse(isoTime)
    },
  })
  server.close()
}

export async function startDevServer(port) {
  const server = await startServer({
    settings: {
      ...readSettings({ DATA_DIR, ...process.env, PORT: String(port) }),
      webFolder: null,
    },
    mailer: consoleMailer,
    log: pino({ level: 'warn' }),
    wrap: (app) => express().use(cors({ maxAge: 600 }), app),
  })
  const hasUsers = server.services.db.get('SELECT 1 FROM users')
  if (!hasUsers) await seedSampleData(server.services)
  return server
}
