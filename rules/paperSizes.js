// Paper sizes and units of length, in points.

export const INCH = 72
export const MM = INCH / 25.4

export const PAPER_SIZES = {
  letter: { name: 'Letter', width: 8.5 * INCH, height: 11 * INCH },
  a4: { name: 'A4', width: 210 * MM, height: 297 * MM },
}

/** Returns the `{ width, height }` of `paper` in whole points, for the print options. */
export const getPageSize = (paper) => ({
  width: Math.round(paper.width),
  height: Math.round(paper.height),
})
