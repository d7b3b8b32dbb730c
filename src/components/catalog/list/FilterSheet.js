// The options of one Catalog filter. A long list gets a search field.
import { filterOptions } from '../../../utils/options.js'
import { formatCount } from '../../../utils/text.js'
import OptionSheet from '../pickers/OptionSheet.js'

const MAX_OPTIONS_WITHOUT_SEARCH = 12

export const createFilterOption = ({ id, name }, itemCount = 0) => ({
  id,
  title: name,
  subtitle: formatCount(itemCount, 'item'),
})

export default function FilterSheet({ options, ...sheetProps }) {
  return (
    <OptionSheet
      searchLabel={options.length > MAX_OPTIONS_WITHOUT_SEARCH && 'Search by name'}
      searchOptions={(query) => ({ options: filterOptions(options, query) })}
      {...sheetProps}
    />
  )
}
