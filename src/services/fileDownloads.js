// Downloads an export and hands it to the user: the share sheet on a phone, a download in a browser.
import axios from 'axios'
import { Directory, File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'
import { Platform } from 'react-native'
import { Refusal } from '../../rules/refusal.js'

const OBJECT_URL_TTL_MS = 60_000

const SHARE_OPTIONS_BY_EXTENSION = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
}

// An Android share target may read the file after the sheet closes, so the next export deletes it.
async function downloadToCache(url, headers, fileName) {
  const directory = new Directory(Paths.cache, 'exports')
  if (directory.exists) directory.delete()
  directory.create()
  const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers })
  return file.uri
}

async function downloadToBlob(url, headers) {
  const { data } = await axios.get(url, { headers, responseType: 'blob' })
  const objectUrl = URL.createObjectURL(data)
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_TTL_MS)
  return objectUrl
}

/** Returns the local URI of the downloaded file. */
export async function downloadFile({ url, token, fileName }) {
  const download = Platform.OS === 'web' ? downloadToBlob : downloadToCache
  try {
    return await download(url, { Authorization: `Bearer ${token}` }, fileName)
  } catch {
    throw new Refusal(
      'download_failed',
      'The file didn’t finish downloading. Check your connection and free space.',
    )
  }
}

/** Resolves whether or not the user completes the share. */
export async function shareFile(uri, fileName) {
  if (Platform.OS === 'web') {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click()
  } else {
    await Sharing.shareAsync(uri, SHARE_OPTIONS_BY_EXTENSION[fileName.split('.').at(-1)])
  }
}
