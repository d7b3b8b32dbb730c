// Page helpers shared by the pull list, check-in and scanning tests.

/** Returns a function that reads the number of pointer presses since this call. */
export async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0
    document.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true })
  })
  return () => page.evaluate(() => window.tapCount)
}

export const getItemCheckbox = (page, itemName) =>
  page.getByRole('checkbox', { name: new RegExp(`^${itemName},`) })

/** Returns the HTML that the app sent to the print dialog. */
export const getPrintedHtml = (page) => page.locator('#print-frame').getAttribute('srcdoc')

/** Types `code` and Enter, as a handheld scanner does. */
export const typeScannedCode = (page, code) => page.keyboard.type(`${code}\n`)
