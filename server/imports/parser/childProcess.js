// The entry point of the parser process. It receives one file and sends one result.
import { Refusal } from '../../../rules/refusal.js'
import { parseFile } from './parseFile.js'

process.on('message', async (bytes) => {
  try {
    process.send({ result: await parseFile(bytes) })
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    process.send({ error: { code: error.code, message: error.message, details: error.details } })
  }
})
