// The list of categories, with add, rename and delete.
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Shapes from 'lucide-react-native/icons/shapes'
import Trash from 'lucide-react-native/icons/trash-2'
import { StyleSheet } from 'react-native'
import { promptForName } from '../../../components/catalog/promptForName.js'
import ActionButton from '../../../components/common/ActionButton.js'
import Card from '../../../components/common/Card.js'
import { confirmAction } from '../../../components/common/dialogs.js'
import EmptyView from '../../../components/common/EmptyView.js'
import ErrorBanner from '../../../components/common/ErrorBanner.js'
import IconButton from '../../../components/common/IconButton.js'
import ListRow from '../../../components/common/ListRow.js'
import Screen from '../../../components/common/Screen.js'
import Stack from '../../../components/common/Stack.js'
import VirtualList from '../../../components/common/VirtualList.js'
import SyncRefreshControl from '../../../components/sync/SyncRefreshControl.js'
import { GUTTER } from '../../../constants/sizes.js'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { useSortedCategories } from '../../../hooks/useSortedCategories.js'
import { categoryRequests } from '../../../services/requests/categoryRequests.js'
import { formatCount } from '../../../utils/text.js'

const promptForNewCategory = () =>
  promptForName({
    title: 'New category',
    placeholder: 'Such as Arches',
    buildRequest: (name) => categoryRequests.addCategory({ name }),
  })

const promptForRename = (category) =>
  promptForName({
    title: 'Rename category',
    currentName: category.name,
    buildRequest: (name) => categoryRequests.renameCategory(category.id, name),
  })

const confirmDeletion = ({ name, itemCount }) =>
  confirmAction({
    title: `Delete ${name}?`,
    message:
      itemCount > 0
        ? `Its ${formatCount(itemCount, 'item')} will stay in the catalog, with no category.`
        : 'No item is in this category.',
    confirmTitle: 'Delete',
    isDestructive: true,
  })

export default function CategoriesScreen() {
  const categories = useSortedCategories()
  const deleteAction = useAsyncAction()

  async function deleteCategory(category) {
    if (!(await confirmDeletion(category))) return
    await deleteAction.runAction((sendRequest) =>
      sendRequest(categoryRequests.deleteCategory(category.id)),
    )
  }

  const renderCategory = ({ item: category }) => (
    <Card noPadding style={styles.card}>
      <ListRow
        title={category.name}
        subtitle={formatCount(category.itemCount, 'item')}
        style={styles.row}
        trailing={
          <Stack row gap={0}>
            <IconButton
              variant="plain"
              icon={Pencil}
              label={`Rename ${category.name}`}
              onPress={() => promptForRename(category)}
            />
            <IconButton
              variant="plain"
              icon={Trash}
              label={`Delete ${category.name}`}
              onPress={() => deleteCategory(category)}
            />
          </Stack>
        }
      />
    </Card>
  )

  return (
    <Screen
      title="Categories"
      contentWidth="form"
      scrollable={false}
      headerActions={
        <IconButton
          variant="filled"
          icon={Plus}
          label="New category"
          onPress={promptForNewCategory}
        />
      }
      footer={deleteAction.error && <ErrorBanner source={deleteAction} />}
    >
      <VirtualList
        data={categories}
        renderItem={renderCategory}
        keyExtractor={(category) => category.id}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyView
            icon={Shapes}
            title="No categories yet"
            message="Group your decor, such as Arches, Linens or Lighting, and filter the Catalog by it."
          >
            <ActionButton title="Add first category" onPress={promptForNewCategory} />
          </EmptyView>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingTop: 4 },
  card: { marginBottom: 8 },
  row: { paddingRight: 4 },
})
