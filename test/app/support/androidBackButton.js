// Tests of Android's back button, which are not registered under the iOS preset.
import { act } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

export function testOnAndroid(title, runTest) {
  if (Platform.OS === 'android') test(title, runTest)
}

export const pressAndroidBackButton = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
