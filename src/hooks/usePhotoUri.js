// Resolves a photo reference, either a server path or a local photo name, to a loadable URI.
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { thumbnailOf } from '../../rules/photos.js'
import { isLocalPhoto } from '../services/placeholders.js'
import { useDevice } from './useDevice.js'
import { useReplica } from './useReplica.js'

/** Returns `{ uri, thumbnailUri?, uploadProgress? }`. `uploadProgress` is 0 to 1 during an upload. */
export function usePhotoUri(reference, { isFullSize }) {
  const { backendClient, localPhotoStorage } = useDevice().services
  const { placeholderStore } = useReplica()
  const uploadedUrl = useStore(placeholderStore, (state) => state.resolvedValues.get(reference))
  const uploadProgress = useStore(placeholderStore, (state) => state.uploadProgress[reference])
  const [localUris, setLocalUris] = useState({})
  const url = uploadedUrl ?? reference
  const isLocal = Boolean(url) && isLocalPhoto(url)

  useEffect(() => {
    if (isLocal) localPhotoStorage.getPhotoUri(url).then((uri) => setLocalUris({ [url]: uri }))
  }, [localPhotoStorage, isLocal, url])

  if (!url) return {}
  if (isLocal) return { uri: localUris[url], uploadProgress }
  const thumbnailUri = backendClient.serverUrl + thumbnailOf(url)
  return { uri: isFullSize ? backendClient.serverUrl + url : thumbnailUri, thumbnailUri }
}
