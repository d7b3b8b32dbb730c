// The platform's file picker, for spreadsheets and for photos that are stored as files.
import { getDocumentAsync } from 'expo-document-picker'
import { Platform } from 'react-native'
import { LIMITS } from '../../rules/limits.js'
import { Refusal } from '../../rules/refusal.js'
import { formatMegabytes } from '../../rules/text.js'

const SIZE_LIMIT_MESSAGE = `That file is over ${formatMegabytes(LIMITS.uploadBytes)}. Split it, or save it as CSV.`

/** Returns a FormData value, or null when the user cancels. */
export async function selectSpreadsheet() {
  // There is no `type` filter, because Android providers label CSV with many different MIME types.
  const { assets } = await getDocumentAsync({ base64: false })
  if (!assets?.length) return null
  const [{ uri, name, mimeType, size, file }] = assets
  if (size > LIMITS.uploadBytes) throw new Refusal('too_large', SIZE_LIMIT_MESSAGE)
  // On Android an upload fails when its part has no `type`.
  return Platform.OS === 'web' ? file : { uri, name, type: mimeType ?? 'application/octet-stream' }
}

/** Returns an array of `{ uri, fileName }`. Unlike the gallery, this keeps the files' own names. */
export async function selectImageFiles() {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false })
  return (assets ?? []).map(({ uri, name }) => ({ uri, fileName: name }))
}
