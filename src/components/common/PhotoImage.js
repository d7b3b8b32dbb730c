// An image that fills its parent. On web it is a plain <img>, because expo-image mounts that element
// in a second render there, and re-renders when it loads.
import { useState } from 'react'
import { Platform, StyleSheet } from 'react-native'

const ExpoImage = Platform.OS === 'web' ? null : require('expo-image').Image

const BROWSER_IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%' }

function BrowserImage({ uri, contentFit, label = '', onError }) {
  const [hasFailed, setHasFailed] = useState(false)

  function handleError() {
    setHasFailed(true)
    onError?.()
  }

  if (hasFailed) return null
  return (
    <img
      loading="lazy"
      src={uri}
      alt={label}
      onError={handleError}
      style={{ ...BROWSER_IMAGE_STYLE, objectFit: contentFit }}
    />
  )
}

/** `placeholderUri` is shown until `uri` has loaded, and remains if `uri` fails. */
export default function PhotoImage({ uri, placeholderUri, contentFit, label, onError }) {
  if (Platform.OS === 'web') {
    // The keys prevent a recycled row from showing its previous photo.
    return (
      <>
        {placeholderUri && (
          <BrowserImage key={placeholderUri} uri={placeholderUri} contentFit={contentFit} />
        )}
        <BrowserImage key={uri} uri={uri} contentFit={contentFit} label={label} onError={onError} />
      </>
    )
  }
  return (
    <ExpoImage
      source={uri}
      placeholder={placeholderUri}
      placeholderContentFit={contentFit}
      recyclingKey={uri}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      accessibilityLabel={label}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  )
}
