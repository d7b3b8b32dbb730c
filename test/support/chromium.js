// Launch options for the system Chromium: the CHROMIUM environment variable, or the first on PATH.
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findExecutable() {
  const directories = process.env.PATH.split(delimiter)
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  ).find(existsSync)
}

const executablePath = process.env.CHROMIUM ?? findExecutable()
if (!executablePath) {
  throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM is not set.`)
}

export const chromiumOptions = {
  executablePath,
  args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
}
