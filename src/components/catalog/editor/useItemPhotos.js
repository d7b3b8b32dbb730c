// Adds photos to the item form, restores the form from a draft, and deletes unsaved photo files.
import { useEffect, useEffectEvent, useRef } from 'react'
import { LIMITS } from '../../../../rules/limits.js'
import { useDevice } from '../../../hooks/useDevice.js'
import { useReplica } from '../../../hooks/useReplica.js'
import {
  deleteItemDraft,
  getPendingAssets,
  loadItemDraft,
  saveItemDraft,
} from '../../../services/itemDraftStorage.js'
import { showToast } from '../../../store/toastStore.js'
import { pickChangedFields } from '../../../utils/changedFields.js'
import { pickPhotos, storeLocalPhoto } from '../../common/pickPhotos.js'

/** Returns `{ addPhotos, markPhotosSaved }`. `itemId` is undefined for a new item. */
export function useItemPhotos(form, itemId) {
  const { services } = useDevice()
  const { scope } = useReplica()
  const { storage, localPhotoStorage } = services
  const unsavedFileNamesRef = useRef([])
  const isPickerOpenRef = useRef(false)

  const getFreeSlotCount = () => LIMITS.photosPerItem - form.getValues('photoUrls').length

  function appendPhotos(fileNames) {
    unsavedFileNamesRef.current.push(...fileNames)
    form.setValue('photoUrls', [...form.getValues('photoUrls'), ...fileNames], {
      shouldDirty: true,
    })
  }

  async function addPhotos() {
    // Unchanged fields of an existing item are omitted, so a restore cannot revert a teammate's edit.
    const values = pickChangedFields(itemId ? form.formState.defaultValues : {}, form.getValues())
    await saveItemDraft(storage, scope, { itemId, values })
    isPickerOpenRef.current = true
    try {
      appendPhotos(await pickPhotos(services, getFreeSlotCount()))
    } finally {
      isPickerOpenRef.current = false
      await deleteItemDraft(storage, scope)
    }
  }

  function markPhotosSaved(photoUrls) {
    unsavedFileNamesRef.current = unsavedFileNamesRef.current.filter(
      (fileName) => !photoUrls.includes(fileName),
    )
  }

  const restoreDraft = useEffectEvent(async () => {
    const draft = await loadItemDraft(storage, scope)
    if (!draft || draft.itemId !== itemId) return
    for (const [fieldName, value] of Object.entries(draft.values)) {
      form.setValue(fieldName, value, { shouldDirty: true })
    }
    await deleteItemDraft(storage, scope)
    const assets = await getPendingAssets()
    for (const { uri } of assets.slice(0, getFreeSlotCount())) {
      appendPhotos([await storeLocalPhoto(services, uri)])
    }
  })

  const deleteUnsavedPhotos = useEffectEvent(() => {
    // An unmount while the picker is open means that the draft still references the files.
    if (isPickerOpenRef.current) return
    for (const fileName of unsavedFileNamesRef.current) localPhotoStorage.deletePhoto(fileName)
  })

  useEffect(() => {
    restoreDraft().catch(() => showToast('Your last photo could not be recovered. Add it again.'))
    return () => deleteUnsavedPhotos()
  }, [])

  return { addPhotos, markPhotosSaved }
}
