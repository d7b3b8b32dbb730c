// Page helpers shared by the pull list and scanning tests.

export const getItemCheckbox = (page, itemName) =>
  page.getByRole('checkbox', { name: new RegExp(`^${itemName},`) })

/** Returns the HTML that the app sent to the print dialog. */
export const getPrintedHtml = (page) => page.locator('#print-frame').getAttribute('srcdoc')

/** Types `code` and Enter, as a handheld scanner does. */
export const typeScannedCode = (page, code) => page.keyboard.type(`${code}\n`)
