// Prints an HTML document or shares it as a PDF. Neither result reveals whether the user completed it.
import { File, Paths } from 'expo-file-system'
import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'
import { Platform } from 'react-native'

const IFRAME_ID = 'print-frame'
// Unless this is set, Android's WebView scales the page's text by the system font size.
const TEXT_ZOOM_PERCENT = 100

// On web expo-print ignores `html`. The print dialog can also save a PDF, named after <title>.
function printInIframe({ html }) {
  document.getElementById(IFRAME_ID)?.remove()
  const iframe = document.createElement('iframe')
  iframe.id = IFRAME_ID
  iframe.srcdoc = html
  iframe.sandbox = 'allow-modals allow-same-origin'
  iframe.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden'
  return new Promise((resolve) => {
    iframe.onload = () => resolve(iframe.contentWindow.print())
    document.body.append(iframe)
  })
}

/**
 * `printOptions` is `{ html, width, height, margins? }`, in points. `margins` applies to iOS only;
 * Android and web use the CSS `@page` rule. Images must be data URIs or server URLs.
 */
export async function printDocument(printOptions) {
  if (Platform.OS === 'web') return printInIframe(printOptions)
  try {
    await Print.printAsync({ ...printOptions, textZoom: TEXT_ZOOM_PERCENT })
  } catch (error) {
    // iOS rejects with this code when the user cancels the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error
  }
}

export async function sharePdf(printOptions, fileName) {
  if (Platform.OS === 'web') return printInIframe(printOptions)
  const { uri } = await Print.printToFileAsync({ ...printOptions, textZoom: TEXT_ZOOM_PERCENT })
  const namedFile = new File(Paths.cache, fileName)
  await new File(uri).move(namedFile, { overwrite: true })
  await Sharing.shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
}
