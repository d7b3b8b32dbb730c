// A batch of photos that are stored on the device and wait to be assigned to items.
import { useMemo, useState } from 'react'
import {
  assignNewItems,
  createFileNameMatcher,
  planPhotoBatch,
  sortPhotos,
} from '../../../rules/imports/photoBatch.js'
import { LIMITS } from '../../../rules/limits.js'
import { useDevice } from '../../hooks/useDevice.js'
import { useReplica, useTable } from '../../hooks/useReplica.js'
import { itemEdits } from '../../services/requests/itemRequests.js'
import { storeLocalPhoto } from '../common/pickPhotos.js'

const NOTHING_SKIPPED = { unreadableFileNames: [], overLimitCount: 0 }

export function usePhotoBatch() {
  const { services } = useDevice()
  const replica = useReplica()
  const items = useTable('items')
  const [photos, setPhotos] = useState([])
  const [progress, setProgress] = useState(null)
  const [skipped, setSkipped] = useState(NOTHING_SKIPPED)
  const { rows, groups } = useMemo(() => planPhotoBatch(photos, items), [photos, items])

  /** `assets` are `{ uri, fileName }`. They are resized one at a time, to bound memory. */
  async function addPhotos(assets) {
    const acceptedAssets = assets.slice(0, LIMITS.bulkPhotos - photos.length)
    const findItems = createFileNameMatcher(items.values())
    const addedPhotos = []
    const unreadableFileNames = []
    for (const [index, asset] of acceptedAssets.entries()) {
      setProgress({ doneCount: index, totalCount: acceptedAssets.length })
      const fileName = asset.fileName ?? ''
      const matches = findItems(fileName)
      const target = matches.length === 1 ? { id: matches[0].id } : null
      try {
        const photoName = await storeLocalPhoto(services, asset.uri)
        addedPhotos.push({ photoName, fileName, target, matchCount: matches.length })
      } catch {
        unreadableFileNames.push(fileName || 'a photo')
      }
    }
    setPhotos((current) => [...sortPhotos(addedPhotos), ...current])
    setSkipped({ unreadableFileNames, overLimitCount: assets.length - acceptedAssets.length })
    setProgress(null)
  }

  const updatePhoto = (photoName, changes) =>
    setPhotos((current) =>
      current.map((photo) => (photo.photoName === photoName ? { ...photo, ...changes } : photo)),
    )

  function buildEdit({ target, photoNames }) {
    const item = replica.recordsStore.getState().items.get(target.id)
    if (item) return itemEdits.patchItem(item, { photoUrls: [...item.photoUrls, ...photoNames] })
    return itemEdits.createItem(target.id, { ...target.newItem, photoUrls: photoNames })
  }

  async function savePhotos() {
    await replica.enqueueEdits(...groups.map(buildEdit))
    const savedNames = groups.flatMap((group) => group.photoNames)
    setPhotos((current) =>
      current.filter((photo) => !photo.isLeftOut && !savedNames.includes(photo.photoName)),
    )
  }

  return {
    rows,
    readyCount: groups.reduce((count, group) => count + group.photoNames.length, 0),
    progress,
    skipped,
    addPhotos,
    assignPhoto: (photoName, target) => updatePhoto(photoName, { target, isLeftOut: false }),
    assignRestToNewItems: () => setPhotos(assignNewItems(photos, services.generateId)),
    excludePhoto: (photoName) => updatePhoto(photoName, { target: null, isLeftOut: true }),
    savePhotos,
  }
}
