import assert from 'node:assert/strict'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, before, test } from 'node:test'
import { gzipSync } from 'node:zlib'
import { SAMPLE_LOGINS } from '../../dev/sample/index.js'
import { runExpo } from '../../scripts/expo.js'
import { TEST_PASSWORD } from '../support/apiUser.js'

const FORBIDDEN_STRINGS = [
  TEST_PASSWORD,
  ...SAMPLE_LOGINS.flatMap(({ email, password }) => [email, password]),
]

const MAX_FIRST_LOAD_BYTES = 700_000
const MAX_BACKGROUND_BYTES = 270_000

const outputDirectory = mkdtempSync(join(tmpdir(), 'festoon-bundles-'))

function readOutputFiles(platform, extension) {
  const directory = join(outputDirectory, '_expo/static/js', platform)
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
}

/** Returns the path of every module and asset in the bundle, relative to the repository root. */
const listSourcePaths = (platform) =>
  readOutputFiles(platform, '.map').flatMap((sourceMap) => JSON.parse(sourceMap).sources)

const hasCrashlytics = (platform) =>
  listSourcePaths(platform).some((path) => path.includes('@react-native-firebase/crashlytics'))

const listOutputPaths = (pattern) =>
  readdirSync(outputDirectory, { recursive: true }).filter((path) => pattern.test(path))

const sumGzippedBytes = (paths) =>
  paths.reduce((sum, path) => sum + gzipSync(readFileSync(join(outputDirectory, path))).length, 0)

before(() => runExpo(['export', '--source-maps', '--no-bytecode', '--output-dir', outputDirectory]))
after(() => rmSync(outputDirectory, { recursive: true }))

for (const platform of ['web', 'ios', 'android']) {
  test(`the ${platform} bundle has only the notifier from dev/, and no test or server code`, () => {
    const paths = listSourcePaths(platform).filter((path) =>
      /^\/(dev|test|bench|server)\//.test(path),
    )
    assert.deepEqual(paths, ['/dev/localNotifier.js'])
  })

  test(`the ${platform} bundle has no sample or test login`, () => {
    const code = readOutputFiles(platform, '.js').join('\n')
    assert.ok(code.includes('Connect to book'), 'The bundle is not readable as text')
    assert.deepEqual(
      FORBIDDEN_STRINGS.filter((text) => code.includes(text)),
      [],
    )
  })
}

test('signing in and opening Home needs at most 700 KB gzipped, with fonts and images', (t) => {
  const html = readFileSync(join(outputDirectory, 'index.html'), 'utf8')
  const linkedPaths = [...html.matchAll(/(?:href|src)="([^"]+)"/g)].map(([, url]) => url)
  const [logoPath] = listOutputPaths(/logo.*\.webp$/)
  const byteCount = sumGzippedBytes(['index.html', ...linkedPaths, logoPath])
  t.diagnostic(`firstLoadBytes=${byteCount}`)
  assert.ok(byteCount <= MAX_FIRST_LOAD_BYTES, `firstLoadBytes=${byteCount}`)
})

test('the chunks that download in the background add at most 270 KB gzipped', (t) => {
  const chunkPaths = listOutputPaths(/web[\\/](?!index-).*\.js$/)
  const byteCount = sumGzippedBytes(chunkPaths)
  t.diagnostic(`backgroundBytes=${byteCount}`)
  assert.ok(byteCount > 0 && byteCount <= MAX_BACKGROUND_BYTES, `backgroundBytes=${byteCount}`)
})

test('only the native bundles have Crashlytics', () => {
  assert.deepEqual(['web', 'ios', 'android'].filter(hasCrashlytics), ['ios', 'android'])
})
