// The Notifier interface. An entry point injects an implementation as `services.notifier`.

/**
 * Every method except `subscribeToPresses` returns a promise.
 *
 * schedule(kind, fireAt, payload)  `fireAt` is epoch ms, or null to deliver immediately.
 *                                  `payload` is `{ id, title, body, eventId, expiresAt }`. A notifier
 *                                  that controls delivery drops a late one from `expiresAt`.
 * cancel(id)                       Cancels one pending notification.
 * cancelAll()                      Cancels pending notifications and dismisses delivered ones.
 * listPending()                    Resolves with `[{ id, title, body }]`.
 * permission()                     Resolves with 'granted', 'prompt', 'denied' or 'unsupported'.
 * requestPermission()              Shows the system prompt, when `permission()` is 'prompt'.
 * getDeviceToken()                 Resolves with `{ token, platform }`, or null when there is none.
 * subscribeToPresses(listener)     Calls `listener(eventId)` for each pressed notification, including
 *                                  one that launched the app. Returns an unsubscribe function.
 */
const METHOD_NAMES = [
  'schedule',
  'cancel',
  'cancelAll',
  'listPending',
  'permission',
  'requestPermission',
  'getDeviceToken',
  'subscribeToPresses',
]

/** Returns `implementation` after checking that it has every method of the interface. */
export function defineNotifier(implementation) {
  const missingNames = METHOD_NAMES.filter((name) => typeof implementation[name] !== 'function')
  if (missingNames.length > 0) {
    throw new TypeError(`implementation lacks the Notifier methods: ${missingNames.join(', ')}`)
  }
  return implementation
}
