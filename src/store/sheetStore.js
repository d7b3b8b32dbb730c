// The stack of open sheets. One Modal renders all of them, because iOS cannot present sibling Modals.
import { Keyboard, Platform } from 'react-native'
import { create } from 'zustand'

export const useSheetStore = create(() => ({ sheets: [] }))

let nextSheetKey = 0
let dismissCallbacks = []

export function runDismissCallbacks() {
  for (const callback of dismissCallbacks) callback()
  dismissCallbacks = []
}

/** Renders `<Content {...props} onClose />`. Resolves with the value passed to `onClose`. */
export function openSheet(Content, props) {
  runDismissCallbacks()
  // A focused input stays focused behind a sheet, and its keyboard would cover the sheet.
  Keyboard.dismiss()
  const key = nextSheetKey++
  return new Promise((resolve) => {
    function onClose(result) {
      const sheets = useSheetStore.getState().sheets.filter((sheet) => sheet.key !== key)
      // iOS dismisses a native picker that is launched while the Modal is still closing.
      const mustAwaitDismiss = Platform.OS === 'ios' && sheets.length === 0
      if (mustAwaitDismiss) dismissCallbacks.push(() => resolve(result))
      else resolve(result)
      useSheetStore.setState({ sheets })
    }
    useSheetStore.setState(({ sheets }) => ({
      sheets: [...sheets, { key, Content, props, onClose }],
    }))
  })
}

export function closeAllSheets() {
  for (const { onClose } of useSheetStore.getState().sheets) onClose()
}
