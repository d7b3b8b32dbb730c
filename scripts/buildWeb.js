// Builds the release web app into dist/, where `npm start` finds it.
import { once } from 'node:events'
import { spawnExpo } from './expo.js'

const [exitCode] = await once(spawnExpo(['export', '--platform', 'web']), 'exit')
process.exitCode = exitCode
