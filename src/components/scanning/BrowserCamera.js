// The camera preview in a browser, which reports QR codes.
import { useEffect, useEffectEvent, useRef } from 'react'
import { runBrowserQrScanner } from '../../services/browserQrScanner.js'

// The whole frame is decoded, so the preview must not crop it.
const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }

/** `onFailure` must be referentially stable, as a state setter is. */
export default function BrowserCamera({ onCode, onFailure }) {
  const videoRef = useRef(null)
  const handleCode = useEffectEvent(onCode)

  useEffect(() => {
    const controller = new AbortController()
    runBrowserQrScanner({
      video: videoRef.current,
      onCode: (code) => handleCode(code),
      onFailure,
      signal: controller.signal,
    })
    return () => controller.abort()
  }, [onFailure])

  return <video ref={videoRef} autoPlay muted playsInline aria-hidden style={VIDEO_STYLE} />
}
