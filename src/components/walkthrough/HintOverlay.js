// Dims the window except for one round target, which stays pressable, and shows `children` below it.
import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Circle, Mask, Rect } from 'react-native-svg'
import { FOCUS_SCOPES } from '../../constants/focusScopes.js'
import { FORM_PADDING, GAP, GUTTER, RADIUS } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import { useHintTargetStore } from '../../store/hintTargetStore.js'

const CUTOUT_PADDING = 6
const MAX_CARD_WIDTH = 360
const ARROW_SIZE = 16

/** Returns the padded window rectangle of the target, or null until it is measured. */
function useCutout(targetName) {
  const targetView = useHintTargetStore((targets) => targets[targetName])
  const windowSize = useWindowDimensions()
  const [cutout, setCutout] = useState(null)

  useEffect(() => {
    // The target's tab is attached in the same commit, so it is measured on the next frame.
    const frameId = requestAnimationFrame(() =>
      targetView?.measureInWindow((x, y, width, height) =>
        setCutout({
          left: x - CUTOUT_PADDING,
          top: y - CUTOUT_PADDING,
          width: width + 2 * CUTOUT_PADDING,
          height: height + 2 * CUTOUT_PADDING,
        }),
      ),
    )
    return () => cancelAnimationFrame(frameId)
  }, [targetView, windowSize])

  return cutout
}

const getSurroundingRectangles = ({ left, top, width, height }) => [
  { left: 0, right: 0, top: 0, height: top },
  { left: 0, right: 0, top: top + height, bottom: 0 },
  { left: 0, width: left, top, height },
  { left: left + width, right: 0, top, height },
]

export default function HintOverlay({ label, targetName, children }) {
  const palette = usePalette()
  const windowSize = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const measuredCutout = useCutout(targetName)
  const cutout = measuredCutout ?? {
    left: windowSize.width / 2,
    top: windowSize.height / 4,
    width: 0,
    height: 0,
  }

  const cardWidth = Math.min(MAX_CARD_WIDTH, windowSize.width - 2 * GAP)
  const targetCenterX = cutout.left + cutout.width / 2
  const maxCardLeft = windowSize.width - GAP - cardWidth
  const cardLeft = Math.max(GAP, Math.min(maxCardLeft, targetCenterX - cardWidth / 2))
  const cardTop = cutout.top + cutout.height + ARROW_SIZE
  const maxHeight = windowSize.height - cardTop - insets.bottom - GUTTER

  const circle = { cx: targetCenterX, cy: cutout.top + cutout.height / 2, r: cutout.height / 2 }

  return (
    <View style={styles.overlay}>
      <View aria-hidden style={[styles.decoration, StyleSheet.absoluteFill]}>
        <Svg width="100%" height="100%">
          <Mask id="hint-cutout">
            <Rect width="100%" height="100%" fill="white" />
            <Circle {...circle} fill="black" />
          </Mask>
          <Rect width="100%" height="100%" fill={palette.scrim} mask="url(#hint-cutout)" />
          <Circle {...circle} fill="none" stroke={palette.accentFill} strokeWidth={2} />
        </Svg>
      </View>
      {getSurroundingRectangles(cutout).map((rectangle, index) => (
        <View key={index} collapsable={false} style={[styles.touchBlocker, rectangle]} />
      ))}
      <View
        style={[
          styles.decoration,
          styles.arrow,
          {
            left: targetCenterX - ARROW_SIZE / 2,
            top: cardTop - ARROW_SIZE / 2,
            backgroundColor: palette.raised,
          },
        ]}
      />
      <View
        role="region"
        aria-label={label}
        dataSet={FOCUS_SCOPES.overlay}
        style={[
          styles.card,
          { left: cardLeft, top: cardTop, width: cardWidth, backgroundColor: palette.raised },
        ]}
      >
        <ScrollView style={{ maxHeight }} contentContainerStyle={styles.cardContent}>
          {children}
        </ScrollView>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  touchBlocker: { position: 'absolute' },
  decoration: { position: 'absolute', pointerEvents: 'none' },
  arrow: { width: ARROW_SIZE, height: ARROW_SIZE, transform: [{ rotate: '45deg' }] },
  card: { position: 'absolute', borderRadius: RADIUS.card },
  cardContent: { gap: GUTTER, padding: FORM_PADDING },
})
