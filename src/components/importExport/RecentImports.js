// The workspace's latest imports, each with Undo.
import { useState } from 'react'
import { useReplica } from '../../hooks/useReplica.js'
import { useServerQuery } from '../../hooks/useServerQuery.js'
import { formatDateTime } from '../../utils/dates.js'
import { joinDetails } from '../../utils/text.js'
import ActionButton from '../common/ActionButton.js'
import ErrorBanner from '../common/ErrorBanner.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import Tag from '../common/Tag.js'
import { confirmUndoImport } from './confirmUndoImport.js'
import { countWrites, formatWriteCounts } from './importText.js'

export default function RecentImports() {
  const replica = useReplica()
  const [undoCount, setUndoCount] = useState(0)
  const query = useServerQuery('/imports', { version: undoCount })

  async function undoImport(summary) {
    if (await confirmUndoImport(replica, summary)) setUndoCount((count) => count + 1)
  }

  function renderTrailing(summary) {
    if (summary.status === 'undone') return <Tag title="Undone" color="subtle" />
    if (countWrites(summary.counts) === 0) return null
    return (
      <ActionButton
        variant="outlined"
        small
        title="Undo"
        label={`Undo ${summary.fileName}`}
        onPress={() => undoImport(summary)}
      />
    )
  }

  if (!query.data?.rows.length) return <ErrorBanner source={query} />
  return (
    <RowGroup
      label="Recent imports"
      footnote="An import can be undone until one of its items is changed or booked."
    >
      {query.data.rows.map((summary) => (
        <ListRow
          key={summary.id}
          title={summary.fileName}
          subtitle={joinDetails(
            formatWriteCounts(summary.counts),
            formatDateTime(summary.committedAt),
          )}
          trailing={renderTrailing(summary)}
        />
      ))}
    </RowGroup>
  )
}
