// The platform's camera preview with an aiming frame, or the reason that it failed.
import { useState } from 'react'
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { RADIUS } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import Card from '../common/Card.js'
import BrowserCamera from './BrowserCamera.js'
import CameraFailure from './CameraFailure.js'

// The conditional require keeps expo-camera, whose web scanner refers to a CDN, out of the web build.
const Camera = Platform.OS === 'web' ? BrowserCamera : require('./NativeCamera.js').default
const WINDOW_HEIGHT_RATIO = 0.22
const MAX_FAILURE_HEIGHT_RATIO = 0.5

/** `fill` takes all the available height. Otherwise the preview leaves room for a list. */
export default function Viewfinder({ fill, onCode }) {
  const palette = usePalette()
  const { height } = useWindowDimensions()
  const minHeight = height * WINDOW_HEIGHT_RATIO
  const maxHeight = height * MAX_FAILURE_HEIGHT_RATIO
  const [failure, setFailure] = useState(null)
  return (
    <Card noPadding style={[styles.container, { minHeight }, fill ? styles.fill : { maxHeight }]}>
      {failure ? (
        <ScrollView style={styles.failure}>
          <CameraFailure failure={failure} onRetry={() => setFailure(null)} />
        </ScrollView>
      ) : (
        <>
          <Camera onCode={onCode} onFailure={setFailure} />
          <View style={[styles.frame, { borderColor: palette.accentFill }]} />
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  failure: { flexGrow: 0, maxWidth: '100%' },
  frame: {
    position: 'absolute',
    height: '76%',
    maxHeight: 240,
    maxWidth: 240,
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
})
