// Lists the workspace's own synonym groups, followed by the built-in ones.
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '../../../components/common/ActionButton.js'
import AppText from '../../../components/common/AppText.js'
import Card from '../../../components/common/Card.js'
import EmptyView from '../../../components/common/EmptyView.js'
import GroupHeading from '../../../components/common/GroupHeading.js'
import IconButton from '../../../components/common/IconButton.js'
import Screen from '../../../components/common/Screen.js'
import SearchField from '../../../components/common/SearchField.js'
import VirtualList from '../../../components/common/VirtualList.js'
import { buildSynonymRows } from '../../../components/search/buildSynonymRows.js'
import SynonymGroupCard from '../../../components/search/SynonymGroupCard.js'
import SynonymGroupSheet from '../../../components/search/SynonymGroupSheet.js'
import { GUTTER } from '../../../constants/sizes.js'
import { useTable } from '../../../hooks/useReplica.js'
import { openSheet } from '../../../store/sheetStore.js'

function renderRow({ item: row }) {
  if (row.type === 'group') return <SynonymGroupCard groupId={row.groupId} terms={row.terms} />
  return <GroupHeading style={styles.heading}>{row.title}</GroupHeading>
}

export default function RelatedWordsScreen() {
  const synonyms = useTable('synonyms')
  const [query, setQuery] = useState('')
  const rows = useMemo(() => buildSynonymRows(synonyms.values(), query), [synonyms, query])
  const searchedText = query.trim()

  const openNewGroupSheet = () =>
    openSheet(SynonymGroupSheet, { initialText: searchedText && `${searchedText}, ` })

  const introduction = (
    <Card style={styles.introduction}>
      <AppText color="muted">
        Searching the catalog for “curtain” also finds your drapes. Add the words that your team
        uses.
      </AppText>
      <ActionButton title="Add first group" onPress={openNewGroupSheet} />
    </Card>
  )
  const emptyState = (
    <EmptyView
      icon={SearchX}
      title="No group has that word"
      message="Add it with the words that mean the same."
    >
      <ActionButton title="Add a group" onPress={openNewGroupSheet} />
    </EmptyView>
  )

  return (
    <Screen
      title="Related words"
      subtitle="For catalog search"
      contentWidth="form"
      scrollable={false}
      headerActions={
        <IconButton variant="filled" icon={Plus} label="New group" onPress={openNewGroupSheet} />
      }
    >
      <View style={styles.searchField}>
        <SearchField label="Find a word" onSearch={setQuery} />
      </View>
      <VirtualList
        key={query}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={synonyms.size === 0 && !searchedText ? introduction : null}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.list}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  list: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  introduction: { marginTop: 12, marginBottom: 8 },
  heading: { paddingHorizontal: 4, paddingTop: 14, paddingBottom: 8 },
})
