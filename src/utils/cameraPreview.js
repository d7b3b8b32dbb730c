// The geometry of a camera preview. A point is `{ x, y }` and a size is `{ width, height }`.
// A scanner decodes the whole frame, including labels that the preview crops out.

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length

/** Converts a point in the camera frame to a point in a preview that the frame covers. */
export function toPreviewPoint({ x, y }, frameSize, previewSize) {
  const scale = Math.max(previewSize.width / frameSize.width, previewSize.height / frameSize.height)
  return {
    x: previewSize.width / 2 + (x - frameSize.width / 2) * scale,
    y: previewSize.height / 2 + (y - frameSize.height / 2) * scale,
  }
}

/** True when the center of `cornerPoints` is cropped out. A code without corners counts as visible. */
export function isOutsidePreview(cornerPoints, { width, height }) {
  if (cornerPoints.length === 0) return false
  const centerX = getMean(cornerPoints.map(({ x }) => x))
  const centerY = getMean(cornerPoints.map(({ y }) => y))
  return centerX < 0 || centerX > width || centerY < 0 || centerY > height
}
