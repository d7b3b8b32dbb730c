// Runs the release entry point and the backup commands as child processes.
import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

const SERVER_ENTRY = fileURLToPath(new URL('../../server/index.js', import.meta.url))
const BACKUP_ENTRY = fileURLToPath(new URL('../../server/backups/command.js', import.meta.url))

/** Resolves to `{ url, pid, outputLines, stopProcess }` once the server is listening. */
export async function spawnServer(environment) {
  const child = spawn(process.execPath, [SERVER_ENTRY], { env: environment })
  const closeEvent = once(child, 'close')
  const outputLines = []

  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line)
        const match = /listening on http:\/\/localhost:(\d+)/.exec(line)
        if (match) resolve(match[1])
      })
    }
    closeEvent.then(([exitCode]) =>
      reject(new Error(`Server exited with code ${exitCode}:\n${outputLines.join('\n')}`)),
    )
  })

  /** Resolves to the exit code, which is null if `signal` terminated the process. */
  async function stopProcess(signal) {
    child.kill(signal)
    const [exitCode] = await closeEvent
    return exitCode
  }

  return { url: `http://127.0.0.1:${port}`, pid: child.pid, outputLines, stopProcess }
}

/** Resolves to `{ stdout, stderr }`, and rejects on a non-zero exit code. */
export const runBackupCommand = (environment, ...commandArguments) =>
  promisify(execFile)(process.execPath, [BACKUP_ENTRY, ...commandArguments], { env: environment })
