// Validates the server address of a native release. app.config.cjs and index.js both call it.

const ORIGIN_PATTERN = /^https?:\/\/[\w.-]+(:\d{1,5})?$/i

/** Returns `{ serverUrl }`, or `{ errorMessage }` for the person who builds the app. */
export function parseApiUrl(value, { allowsHttp }) {
  const serverUrl = value?.trim().replace(/\/$/, '')
  if (!serverUrl) {
    return { errorMessage: 'EXPO_PUBLIC_API_URL was not set when this app was built.' }
  }
  if (!ORIGIN_PATTERN.test(serverUrl)) {
    return {
      errorMessage: `EXPO_PUBLIC_API_URL must be an origin with no path, such as https://festoon.example.com, but is "${value}".`,
    }
  }
  if (!allowsHttp && !/^https:/i.test(serverUrl)) {
    return {
      errorMessage: `EXPO_PUBLIC_API_URL must use https, but is "${value}". Set EXPO_PUBLIC_ALLOW_HTTP=1 for a server on a trusted local network.`,
    }
  }
  return { serverUrl }
}
