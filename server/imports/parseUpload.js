// Parses uploads in a child process, one at a time, so that no file can block or crash the server.
// A worker thread is not enough: one oversized allocation in it aborts the whole process.
import { fork } from 'node:child_process'
import { Refusal } from '../../rules/refusal.js'
import { createTaskQueue } from '../taskQueue.js'
import { createSizeError } from './parser/errors.js'

const ENTRY_URL = new URL('./parser/childProcess.js', import.meta.url)
const TIMEOUT_MS = 30_000
const HEAP_LIMIT_MB = 384

const FORK_OPTIONS = {
  execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`, '--max-semi-space-size=4'],
  env: {},
  serialization: 'advanced',
  stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  timeout: TIMEOUT_MS,
}

const RESOURCE_LIMIT_MESSAGE =
  'This file takes too much time or memory to read. Save the rows you need as a new CSV file.'

function runParserProcess(bytes) {
  return new Promise((resolve, reject) => {
    const child = fork(ENTRY_URL, FORK_OPTIONS)
    child.once('message', ({ result, error }) => {
      if (error) reject(new Refusal(error.code, error.message, error.details))
      else resolve(result)
      child.kill()
    })
    child.once('exit', (exitCode, signal) => {
      if (signal) reject(createSizeError(RESOURCE_LIMIT_MESSAGE))
      else reject(new Error(`The import parser exited without a result: exitCode=${exitCode}`))
    })
    child.on('error', reject)
    child.send(bytes)
  })
}

const enqueueParse = createTaskQueue({ concurrency: 1 })

/** Resolves with the result of parseFile, or rejects with a Refusal that names the cause. */
export const parseUpload = (bytes) => enqueueParse(() => runParserProcess(bytes))
