// A searchable list of currencies. It stays open, with Retry, until `onSelect` succeeds.
import Check from 'lucide-react-native/icons/check'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { CURRENCY_NAMES } from '../../../rules/currencies.js'
import { searchCurrencies } from '../../../rules/currencySearch.js'
import { FORM_PADDING } from '../../constants/sizes.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import AppText from '../common/AppText.js'
import EmptyView from '../common/EmptyView.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Icon from '../common/Icon.js'
import ListRow from '../common/ListRow.js'
import SearchField from '../common/SearchField.js'
import Sheet from '../common/Sheet.js'
import Stack from '../common/Stack.js'
import VirtualList from '../common/VirtualList.js'

/** `onSelect` is called with `(code, sendRequest)`. */
export default function CurrencySheet({ message, selectedCode, onSelect, onClose }) {
  const [query, setQuery] = useState('')
  const action = useAsyncAction()

  const selectCurrency = (code) =>
    action.runAction(async (sendRequest) => {
      await onSelect(code, sendRequest)
      onClose()
    })

  const renderCurrency = ({ item: code }) => (
    <ListRow
      title={CURRENCY_NAMES[code]}
      value={code}
      aria-current={code === selectedCode}
      trailing={code === selectedCode && <Icon source={Check} color="accent" />}
      hasChevron={false}
      onPress={() => selectCurrency(code)}
      style={styles.row}
    />
  )

  return (
    <Sheet title="Currency" scrollable={false}>
      <Stack style={styles.header}>
        <SearchField label="Search currencies" onSearch={setQuery} />
        <ErrorBanner source={action} />
      </Stack>
      <VirtualList
        // The key resets the scroll offset for each query.
        key={query}
        data={searchCurrencies(query, selectedCode)}
        renderItem={renderCurrency}
        keyExtractor={(code) => code}
        ListHeaderComponent={
          message && (
            <AppText variant="small" color="muted" style={styles.header}>
              {message}
            </AppText>
          )
        }
        ListEmptyComponent={
          <EmptyView
            icon={SearchX}
            title="No currencies match"
            message="Try its three-letter code, such as EUR."
          />
        }
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: FORM_PADDING, paddingBottom: 8 },
  row: { paddingHorizontal: FORM_PADDING },
})
