import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isOutsidePreview, toPreviewPoint } from '../../src/utils/cameraPreview.js'

const PORTRAIT_FRAME = { width: 720, height: 960 }
const PREVIEW = { width: 360, height: 180 }

const isCroppedOut = (framePoint) =>
  isOutsidePreview([toPreviewPoint(framePoint, PORTRAIT_FRAME, PREVIEW)], PREVIEW)

test('a code in the center of the frame is inside the preview', () => {
  assert.equal(isCroppedOut({ x: 360, y: 480 }), false)
})

test('a code near the top of a portrait frame is outside a wide preview', () => {
  assert.equal(isCroppedOut({ x: 360, y: 290 }), true)
})

test('a code without corner points counts as inside the preview', () => {
  assert.equal(isOutsidePreview([], PREVIEW), false)
})
