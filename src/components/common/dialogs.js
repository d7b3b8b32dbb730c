// Promise-based confirmation and menu dialogs.
import { openSheet } from '../../store/sheetStore.js'
import ConfirmSheet from './ConfirmSheet.js'
import MenuSheet from './MenuSheet.js'

/** `props` is `{ title, message, confirmTitle, cancelTitle?, isDestructive? }`. Returns a boolean. */
export const confirmAction = async (props) => Boolean(await openSheet(ConfirmSheet, props))

export const confirmDiscard = () =>
  confirmAction({
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
    confirmTitle: 'Discard',
    cancelTitle: 'Keep editing',
    isDestructive: true,
  })

/**
 * `options` are ListRow props plus `isSelected`; falsy entries are skipped. The selected option's
 * `onPress` runs after the menu has closed, and its result is returned.
 */
export async function showMenu(title, options) {
  const selectedOption = await openSheet(MenuSheet, { title, options: options.filter(Boolean) })
  return selectedOption?.onPress()
}
