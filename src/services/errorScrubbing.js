// Removes all free text from an error, because a message can contain item or client names.

const ERROR_NAME_PATTERN = /^([A-Z][A-Za-z]*)?Error$|^Refusal$/
const ERROR_CODE_PATTERN = /^[A-Za-z]+(_[A-Za-z]+)+$/
// A Hermes frame in a release bundle: "at render (address at index.android.bundle:1:2345)".
const FRAME_PATTERN = /^ {4}at [\w$.?<>]+ \((address at )?\S*bundle:\d+:\d+\)$/

/** Returns a new Error that has only the type, the code and the stack frames of `thrownValue`. */
export function scrubError(thrownValue) {
  const { name, code, message, stack = '' } = thrownValue instanceof Error ? thrownValue : {}
  const errorName = ERROR_NAME_PATTERN.test(name) ? name : 'UnknownError'
  const scrubbedError = new Error(
    ERROR_CODE_PATTERN.test(code) ? `${errorName} ${code}` : errorName,
  )
  const frames = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .filter((line) => FRAME_PATTERN.test(line))
  scrubbedError.stack = [`Error: ${scrubbedError.message}`, ...frames].join('\n')
  return scrubbedError
}
