// Whether a phone's time zone differs from the one that `Date` uses. Hermes caches UTC offsets until
// the JavaScript runtime restarts, while Intl reads the system's current zone.
import { useEffect, useState } from 'react'
import { Platform } from 'react-native'
import { subscribeToResume } from '../services/deviceEvents.js'
import { getDeviceTimeZone } from '../utils/timeZone.js'

const STARTUP_TIME_ZONE = Platform.OS === 'web' ? null : getDeviceTimeZone()

export function useHasTimeZoneChanged() {
  const [hasChanged, setHasChanged] = useState(false)

  useEffect(() => {
    if (Platform.OS === 'web') return undefined
    return subscribeToResume(() => setHasChanged(getDeviceTimeZone() !== STARTUP_TIME_ZONE))
  }, [])

  return hasChanged
}
