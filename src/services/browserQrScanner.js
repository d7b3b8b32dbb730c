// Reads QR codes from a browser's camera. expo-camera's web scanner would load code from a CDN.

const FRAME_INTERVAL_MS = 120
const MAX_FRAME_WIDTH = 960
const CONSTRAINTS = { video: { facingMode: 'environment', width: { ideal: 1280 } } }
const FAILURES_BY_ERROR_NAME = { NotAllowedError: 'denied', NotFoundError: 'notFound' }

function captureFrame(video, context) {
  const width = Math.min(video.videoWidth, MAX_FRAME_WIDTH)
  const height = Math.round((width * video.videoHeight) / video.videoWidth)
  Object.assign(context.canvas, { width, height })
  context.drawImage(video, 0, 0, width, height)
  return context.getImageData(0, 0, width, height)
}

async function scanFrames(video, onCode, signal) {
  const { default: decodeQrCode } = await import('jsqr')
  const context = document.createElement('canvas').getContext('2d', { willReadFrequently: true })
  while (!signal.aborted) {
    if (video.videoWidth > 0) {
      const { data, width, height } = captureFrame(video, context)
      const result = decodeQrCode(data, width, height, { inversionAttempts: 'dontInvert' })
      if (result?.data) onCode(result.data)
    }
    await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS))
  }
}

/**
 * Streams the camera to `video` and calls `onCode` for every decoded frame, until `signal` aborts.
 * `onFailure` receives 'insecure', 'denied', 'notFound' or 'unavailable'.
 */
export async function runBrowserQrScanner({ video, onCode, onFailure, signal }) {
  if (!window.isSecureContext) return onFailure('insecure')
  let stream
  try {
    stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS)
    video.srcObject = stream
    await scanFrames(video, onCode, signal)
  } catch (error) {
    if (!signal.aborted) onFailure(FAILURES_BY_ERROR_NAME[error.name] ?? 'unavailable')
  } finally {
    for (const track of stream?.getTracks() ?? []) track.stop()
  }
}
