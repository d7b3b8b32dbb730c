// Opens the platform's share sheet for plain text.
import { Platform, Share } from 'react-native'

/** Some desktop browsers, and all pages on plain HTTP, have no Web Share API. */
export const canShareText = () => Platform.OS !== 'web' || Boolean(navigator.share)

export async function shareText(message) {
  try {
    await Share.share({ message })
  } catch (error) {
    // A browser rejects with AbortError when the user dismisses the share sheet.
    if (error.name !== 'AbortError') throw error
  }
}
