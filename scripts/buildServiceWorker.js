// Generates the Workbox service worker, which precaches the app and caches photos as they are viewed.
import { join } from 'node:path'
import { generateSW } from 'workbox-build'
import { PHOTO_CACHE_NAMES } from '../src/constants/cacheNames.js'

const MAX_PRECACHED_FILE_BYTES = 10 * 1024 * 1024

const createPhotoRoute = (urlPattern, cacheName, maxEntries) => ({
  urlPattern,
  handler: 'CacheFirst',
  options: {
    cacheName,
    expiration: { maxEntries, purgeOnQuotaError: true },
    // Bypasses the HTTP cache, which sign-out cannot clear.
    fetchOptions: { cache: 'no-store' },
  },
})

export async function buildServiceWorker(outputDirectory) {
  const { warnings } = await generateSW({
    swDest: join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,css,png,webp,ico,webmanifest}', 'fonts/*-latin.woff2'],
    globIgnores: ['icons/*', '**/node_modules/**'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    // The API, and any path with a file extension, is not a screen.
    navigateFallbackDenylist: [/^\/api\//, /^[^?]*\./],
    runtimeCaching: [
      createPhotoRoute(/\/photos\/\w+\.thumb\.jpg$/, PHOTO_CACHE_NAMES.thumbnails, 10_000),
      createPhotoRoute(/\/photos\/\w+\.jpg$/, PHOTO_CACHE_NAMES.fullSize, 200),
      { urlPattern: /\/fonts\//, handler: 'StaleWhileRevalidate', options: { cacheName: 'fonts' } },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  })
  // A warning means that a file was not precached, which would break an offline start.
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
}
