// Replaces the action of Android's back button while `isEnabled` is true.
import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

export function useAndroidBackButton(isEnabled, onPress) {
  const handleBackPress = useEffectEvent(onPress)
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
