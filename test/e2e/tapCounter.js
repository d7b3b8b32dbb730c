// Counts the pointer presses in a page.

/** Returns an async function that reads the number of presses since this call. */
export async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0
    function countTap() {
      window.tapCount += 1
    }
    document.addEventListener('pointerdown', countTap, { capture: true })
  })
  return () => page.evaluate(() => window.tapCount)
}
