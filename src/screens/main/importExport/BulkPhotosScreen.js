// Adds many photos at once. Those named like an item attach to it; the user assigns the rest.
import ImagePlus from 'lucide-react-native/icons/image-plus'
import Images from 'lucide-react-native/icons/images'
import { StyleSheet } from 'react-native'
import ActionButton from '../../../components/common/ActionButton.js'
import AppText from '../../../components/common/AppText.js'
import EmptyView from '../../../components/common/EmptyView.js'
import ErrorBanner from '../../../components/common/ErrorBanner.js'
import IconButton from '../../../components/common/IconButton.js'
import ProgressBar from '../../../components/common/ProgressBar.js'
import Screen from '../../../components/common/Screen.js'
import Stack from '../../../components/common/Stack.js'
import { useUnsavedChangesGuard } from '../../../components/common/useUnsavedChangesGuard.js'
import VirtualList from '../../../components/common/VirtualList.js'
import BatchPhotoCard from '../../../components/importExport/BatchPhotoCard.js'
import PhotoBatchBanners from '../../../components/importExport/PhotoBatchBanners.js'
import { choosePhotoAssets, showPhotoMenu } from '../../../components/importExport/photoMenus.js'
import { usePhotoBatch } from '../../../components/importExport/usePhotoBatch.js'
import { GAP, GUTTER } from '../../../constants/sizes.js'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { useDevice } from '../../../hooks/useDevice.js'
import { useLayout } from '../../../hooks/useLayout.js'
import { showToast } from '../../../store/toastStore.js'
import { formatCount } from '../../../utils/text.js'

export default function BulkPhotosScreen({ navigation }) {
  const { generateId } = useDevice().services
  const { isTablet } = useLayout()
  const action = useAsyncAction()
  const batch = usePhotoBatch()
  const { rows, readyCount, progress } = batch
  const disableGuard = useUnsavedChangesGuard(rows.length > 0)

  const choosePhotos = () =>
    action.runAction(async () => batch.addPhotos(await choosePhotoAssets()))

  const savePhotos = () =>
    action.runAction(async () => {
      await batch.savePhotos()
      showToast(`${formatCount(readyCount, 'photo')} added.`)
      if (rows.some(({ status }) => status === 'unassigned' || status === 'full')) return
      disableGuard()
      navigation.popTo('Tabs', { screen: 'Catalog' })
    })

  function renderFooter() {
    if (progress) {
      const text = `Preparing photo ${progress.doneCount + 1} of ${progress.totalCount}`
      return (
        <>
          <AppText variant="strong">{text}</AppText>
          <ProgressBar progress={progress.doneCount / progress.totalCount} label={text} />
        </>
      )
    }
    const isEmpty = rows.length === 0
    const saveTitle = readyCount > 0 ? `Add ${formatCount(readyCount, 'photo')}` : 'Add photos'
    const onPress = isEmpty ? choosePhotos : savePhotos
    return (
      <>
        <ErrorBanner source={action} onRetry={onPress} />
        <ActionButton
          title={isEmpty ? 'Choose photos' : saveTitle}
          disabled={!isEmpty && readyCount === 0}
          isPending={action.isPending}
          onPress={onPress}
        />
      </>
    )
  }

  return (
    <Screen
      title={rows.length > 0 ? 'Add photos' : 'Add photos in bulk'}
      subtitle={rows.length > 0 && `${readyCount} of ${rows.length} ready`}
      headerActions={
        rows.length > 0 && (
          <IconButton icon={ImagePlus} label="Choose more photos" onPress={choosePhotos} />
        )
      }
      scrollable={false}
      footer={renderFooter()}
    >
      <VirtualList
        data={rows}
        numColumns={isTablet ? 4 : 2}
        keyExtractor={(row) => row.photoName}
        renderItem={({ item: row }) => (
          <BatchPhotoCard row={row} onPress={() => showPhotoMenu(row, batch, generateId)} />
        )}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack style={styles.banners}>
            <PhotoBatchBanners batch={batch} />
          </Stack>
        }
        ListEmptyComponent={
          <EmptyView
            icon={Images}
            title="Choose many photos at once"
            message="A photo called “gold-arch.jpg” goes to your Gold arch. You can give the rest to any item, or make them new items."
          />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER - GAP / 2, paddingBottom: 24 },
  banners: { padding: GAP / 2 },
})
