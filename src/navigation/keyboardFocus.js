// Web only: while the keyboard is in use, moves the focus into each scope that becomes active and
// recovers it when the focused control is removed or disabled. See constants/focusScopes.js.

const SCOPE_SELECTOR = '[data-focus-scope]'
const CONTROL_SELECTOR = 'input, textarea, [tabindex="0"]'
const OBSERVER_OPTIONS = {
  subtree: true,
  childList: true,
  attributeFilter: ['aria-hidden', 'class', 'disabled'],
}

// Maps each scope to its last focused element and that element's ancestors, most recent scope last.
const focusPathsByScope = new Map()

const isVisible = (element) => element.checkVisibility({ visibilityProperty: true })
const isUsable = (element) => element !== document.body && isVisible(element) && !element.disabled

/** Returns the top overlay if there is one, and otherwise the visible screens. */
function findActiveScopes() {
  const scopes = [...document.querySelectorAll(SCOPE_SELECTOR)].filter(isVisible)
  const topOverlay = scopes.findLast((scope) => scope.dataset.focusScope === 'overlay')
  return topOverlay ? [topOverlay] : scopes
}

function recordFocus(event) {
  const focusedScope = event.target.closest(SCOPE_SELECTOR)
  for (const scope of focusPathsByScope.keys()) {
    if (scope === focusedScope || !scope.isConnected) focusPathsByScope.delete(scope)
  }
  if (focusedScope) focusPathsByScope.set(focusedScope, event.composedPath())
}

/** Returns the last focused element of `scope`, else the control nearest to it, else the heading. */
function findFocusTarget(scope) {
  const [element, ...ancestors] = focusPathsByScope.get(scope) ?? []
  if (element && isUsable(element)) return element
  for (const ancestor of ancestors.slice(0, ancestors.indexOf(scope))) {
    const control = [...ancestor.querySelectorAll(CONTROL_SELECTOR)].find(isUsable)
    if (control) return control
  }
  return scope.querySelector('[role="heading"]')
}

/** Prefers a scope that has never had the focus, and then the one that had it last. */
function focusScope(scopes) {
  const scope =
    scopes.findLast((candidate) => !focusPathsByScope.has(candidate)) ??
    [...focusPathsByScope.keys()].findLast((candidate) => scopes.includes(candidate))
  if (scope) findFocusTarget(scope)?.focus()
}

/** Returns a function that stops the tracking. */
export function startFocusTracking() {
  const observer = new MutationObserver(() => requestAnimationFrame(updateFocus))
  let isObserving = false
  let activeScopes = []

  function updateFocus() {
    const previousScopes = activeScopes
    activeScopes = findActiveScopes()
    const { activeElement } = document
    if (!isUsable(activeElement)) {
      focusScope(activeScopes)
    } else if (!activeElement.matches('input, textarea')) {
      focusScope(activeScopes.filter((scope) => !previousScopes.includes(scope)))
    }
  }

  function startObserving() {
    if (isObserving) return
    isObserving = true
    activeScopes = findActiveScopes()
    observer.observe(document.body, OBSERVER_OPTIONS)
  }

  function stopObserving() {
    isObserving = false
    observer.disconnect()
  }

  const abortController = new AbortController()
  const listenerOptions = { capture: true, signal: abortController.signal }
  document.addEventListener('focusin', recordFocus, listenerOptions)
  document.addEventListener('keydown', startObserving, listenerOptions)
  document.addEventListener('pointerdown', stopObserving, listenerOptions)
  return function stopFocusTracking() {
    abortController.abort()
    stopObserving()
  }
}
