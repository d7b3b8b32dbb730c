// Copies text to the clipboard and reports the result in a toast.
import { setStringAsync } from 'expo-clipboard'
import { showToast } from '../../store/toastStore.js'

/** `noun` names the text that the user can select instead when the clipboard is unavailable. */
export async function copyText(text, { noun, successMessage }) {
  const isCopied = await setStringAsync(text)
  showToast(
    isCopied ? successMessage : `Copying isn’t allowed here. Select the ${noun} to copy it.`,
  )
}
