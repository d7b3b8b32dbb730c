// A titled ranking of items. `rows` are `{ itemId, name, value, detail, score }`, best first.
import { useState } from 'react'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import RowGroup from '../common/RowGroup.js'
import TitledSection from '../common/TitledSection.js'
import RankingRow from './RankingRow.js'

const COLLAPSED_ROW_COUNT = 5

export default function RankingSection({ title, summary, emptyMessage, color, rows }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)
  const maxScore = Math.max(...rows.map((row) => row.score))
  const linkTitle = isExpanded ? 'Show fewer' : 'Show more'
  const linkProps = rows.length > COLLAPSED_ROW_COUNT && {
    title: linkTitle,
    label: `${linkTitle}: ${title}`,
    onPress: () => setIsExpanded(!isExpanded),
  }

  if (rows.length === 0) {
    return (
      <TitledSection title={title}>
        <Card>
          <AppText color="muted">{emptyMessage}</AppText>
        </Card>
      </TitledSection>
    )
  }
  return (
    <TitledSection title={title} linkProps={linkProps}>
      <AppText variant="small" color="muted">
        {summary}
      </AppText>
      <RowGroup>
        {visibleRows.map((row) => (
          <RankingRow
            key={row.itemId}
            row={row}
            color={color}
            fraction={maxScore > 0 ? row.score / maxScore : 0}
          />
        ))}
      </RowGroup>
    </TitledSection>
  )
}
