// The menus of the bulk photo screen.
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Images from 'lucide-react-native/icons/images'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { Platform } from 'react-native'
import { z } from 'zod'
import { suggestItemName } from '../../../rules/imports/photoBatch.js'
import { LIMITS } from '../../../rules/limits.js'
import { nameKey } from '../../../rules/names.js'
import { itemFields } from '../../../rules/schemas/catalog.js'
import { typedWholeNumber } from '../../../rules/schemas/typed.js'
import { selectImageFiles } from '../../services/documentPicker.js'
import { selectGalleryPhotos } from '../../services/photoPicker.js'
import { openSheet } from '../../store/sheetStore.js'
import { showMenu } from '../common/dialogs.js'
import FormSheet from '../common/FormSheet.js'
import PhotoTargetSheet from './PhotoTargetSheet.js'

const newItemFormSchema = z.object({
  name: itemFields.name,
  qtyOwned: typedWholeNumber(itemFields.qtyOwned),
})

/** Returns an array of `{ uri, fileName }`. A browser has one picker for both sources. */
export async function choosePhotoAssets() {
  if (Platform.OS === 'web') return selectImageFiles()
  const assets = await showMenu('Where are your photos?', [
    {
      title: 'Files',
      subtitle: 'Best for photos that are named like your items',
      icon: FolderOpen,
      onPress: selectImageFiles,
    },
    { title: 'Gallery', icon: Images, onPress: () => selectGalleryPhotos(LIMITS.bulkPhotos) },
  ])
  return assets ?? []
}

async function assignToExistingItem(photo, batch) {
  const itemId = await openSheet(PhotoTargetSheet, { photo })
  if (itemId) batch.assignPhoto(photo.photoName, { id: itemId })
}

/** Photos that are given the same new name become one item. */
function assignToNewItem(photo, batch, generateId) {
  const { name = suggestItemName(photo.fileName), qtyOwned = 1 } = photo.target?.newItem ?? {}
  function submitNewItem(newItem) {
    const target = { id: generateId(), newItem }
    const sameNameRows = batch.rows.filter(
      (row) => row.status === 'new' && nameKey(row.itemName) === nameKey(newItem.name),
    )
    for (const { photoName } of [photo, ...sameNameRows]) batch.assignPhoto(photoName, target)
  }
  return openSheet(FormSheet, {
    title: 'New item',
    schema: newItemFormSchema,
    defaultValues: { name, qtyOwned: String(qtyOwned) },
    fields: [
      { name: 'name', label: 'Name', selectTextOnFocus: true },
      { name: 'qtyOwned', label: 'Quantity owned', inputMode: 'numeric' },
    ],
    submitTitle: 'Done',
    onSubmit: submitNewItem,
  })
}

export const showPhotoMenu = (photo, batch, generateId) =>
  showMenu(photo.fileName || 'Photo', [
    { title: 'Choose an item', icon: Search, onPress: () => assignToExistingItem(photo, batch) },
    {
      title: photo.status === 'new' ? 'Edit the new item' : 'Make a new item',
      icon: Plus,
      onPress: () => assignToNewItem(photo, batch, generateId),
    },
    !photo.isLeftOut && {
      title: 'Leave this photo out',
      icon: X,
      color: 'danger',
      onPress: () => batch.excludePhoto(photo.photoName),
    },
  ])
