// Reports the photos that were not added to a batch, and offers new items for unmatched ones.
import { needsNewItem } from '../../../rules/imports/photoBatch.js'
import { LIMITS } from '../../../rules/limits.js'
import { formatCount } from '../../utils/text.js'
import Banner from '../common/Banner.js'

export default function PhotoBatchBanners({ batch }) {
  const { unreadableFileNames, overLimitCount } = batch.skipped
  const unassignedCount = batch.rows.filter((row) => row.status === 'unassigned').length
  const newItemsButtonProps = batch.rows.some(needsNewItem)
    ? { title: 'Make new items', onPress: batch.assignRestToNewItems }
    : undefined
  return (
    <>
      {unreadableFileNames.length > 0 && (
        <Banner
          color="danger"
          title={`${formatCount(unreadableFileNames.length, 'file')} couldn’t be read`}
          message={`Save as JPEG or PNG and try again: ${unreadableFileNames.join(', ')}.`}
        />
      )}
      {overLimitCount > 0 && (
        <Banner
          color="caution"
          title={`${formatCount(overLimitCount, 'photo')} didn’t fit`}
          message={`You can add ${LIMITS.bulkPhotos} at a time. Save these, then choose the rest.`}
        />
      )}
      {unassignedCount > 0 && (
        <Banner
          color="caution"
          title={`${unassignedCount} without an item`}
          message="Tap a photo to choose."
          buttonProps={newItemsButtonProps}
        />
      )}
    </>
  )
}
