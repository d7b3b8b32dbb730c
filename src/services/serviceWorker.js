// Registers the service worker that scripts/buildServiceWorker.js generates for the web release.

async function checkForUpdate() {
  const registration = await navigator.serviceWorker.ready
  await registration.update()
}

/** `onUpdate` is called when a newer release has been cached and a reload would run it. */
export function registerServiceWorker(onUpdate) {
  // Browsers omit the API on plain HTTP, such as a LAN address.
  if (!navigator.serviceWorker) return

  let isControlled = Boolean(navigator.serviceWorker.controller)
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (isControlled) onUpdate()
    isControlled = true
  })

  // Both calls reject while offline. The app runs either way, and the next load retries.
  Promise.allSettled([navigator.serviceWorker.register('/service-worker.js')])
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) Promise.allSettled([checkForUpdate()])
  })
}
