// Receives the keystrokes of a handheld scanner in a browser, whichever element has the focus.
import { useEffect, useEffectEvent } from 'react'
import { LABEL_CODE_LENGTH, parseLabelCode } from '../../../rules/warehouse/labelCodes.js'

const TERMINATOR_KEYS = ['Enter', 'Tab']
const MIN_FOREIGN_CODE_LENGTH = 6

export default function BrowserKeyboardScanner({ onCode }) {
  const handleCode = useEffectEvent(onCode)

  useEffect(() => {
    let buffer = ''

    function handleKeyDown(event) {
      if (/^\S$/.test(event.key)) buffer = (buffer + event.key).slice(-LABEL_CODE_LENGTH)
      if (!TERMINATOR_KEYS.includes(event.key)) return
      const code = buffer
      buffer = ''
      const isForeignCode = code.length >= MIN_FOREIGN_CODE_LENGTH && !event.target.matches('input')
      if (!parseLabelCode(code) && !isForeignCode) return
      // Otherwise Enter would also press the focused button.
      event.preventDefault()
      event.stopPropagation()
      handleCode(code)
    }

    document.addEventListener('keydown', handleKeyDown, { capture: true })
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true })
  }, [])

  return null
}
