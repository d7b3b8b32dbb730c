// Lets a list update its visible rows one frame before the others.
import { useEffect, useState } from 'react'

/** Returns true from a change of `value` until the next frame. */
export function useIsChangeUnpainted(value) {
  const [paintedValue, setPaintedValue] = useState(value)
  // Not useDeferredValue, whose render every scroll event would postpone.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPaintedValue(value))
    return () => cancelAnimationFrame(frameId)
  }, [value])
  return paintedValue !== value
}
