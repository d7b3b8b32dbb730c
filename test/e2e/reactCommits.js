// Counts React commits in a page through the DevTools hook, which release builds also call.

// Runs in the page.
function installDevToolsHook() {
  window.reactCommits = { count: 0, root: null }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(rendererId, root) {
      window.reactCommits = { count: window.reactCommits.count + 1, root }
    },
  }
}

/** Call before the page loads the app. */
export const trackCommits = (page) => page.addInitScript(installDevToolsHook)

export const getCommitCount = (page) => page.evaluate(() => window.reactCommits.count)
