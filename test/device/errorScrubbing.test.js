import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Refusal } from '../../rules/refusal.js'
import { scrubError } from '../../src/services/errorScrubbing.js'

const ANDROID_FRAME = '    at renderRow (address at index.android.bundle:1:2345)'
const IOS_FRAME = '    at anonymous (address at /private/var/Festoon.app/main.jsbundle:1:678)'

const createHermesError = (message) =>
  Object.assign(new TypeError(message), {
    stack: [`TypeError: ${message}`, ANDROID_FRAME, IOS_FRAME].join('\n'),
  })

test('the message is replaced by the error type', () => {
  assert.equal(scrubError(createHermesError('Gold arch for Ada Obi')).message, 'TypeError')
})

test('the stack retains its frames and loses its message', () => {
  const expected = ['Error: TypeError', ANDROID_FRAME, IOS_FRAME].join('\n')
  assert.equal(scrubError(createHermesError('Gold arch for Ada Obi')).stack, expected)
})

test('a message line that looks like a stack frame is removed', () => {
  const error = createHermesError('Notes:\n    at Obi (bundle:1:2)')
  assert.doesNotMatch(scrubError(error).stack, /Obi/)
})

test('an error code is retained', () => {
  assert.equal(scrubError(new Refusal('in_use', 'Gold arch is booked')).message, 'Refusal in_use')
})

test('custom properties are dropped', () => {
  assert.deepEqual({ ...scrubError(new Refusal('in_use', '', { name: 'Ada Obi' })) }, {})
})

test('a thrown string is not reported as text', () => {
  assert.equal(scrubError('Ada Obi').stack, 'Error: UnknownError')
})
