// Builds the release web app into dist/, where `npm start` finds it.
import { buildServiceWorker } from './buildServiceWorker.js'
import { runExpo } from './expo.js'

const OUTPUT_DIRECTORY = 'dist'

await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY])
await buildServiceWorker(OUTPUT_DIRECTORY)
