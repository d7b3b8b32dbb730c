// States whether all of a backdrop's lines are available for `event`.
import { joinLineItems } from '../../../rules/backdrops.js'
import { countShortLines } from '../../../rules/events/freeQuantity.js'
import { useStock } from '../../hooks/useStock.js'
import { formatCount } from '../../utils/text.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'

export default function BackdropFitTag({ backdrop, event }) {
  const stock = useStock()
  const shortLineCount = countShortLines(stock, event, joinLineItems(backdrop.lines, stock.items))
  const isDeployed = event.reservations.some((line) =>
    line.shares.some((share) => share.backdropId === backdrop.id),
  )
  return (
    <Stack row wrap gap={10}>
      {shortLineCount > 0 ? (
        <Tag color="danger" title={`${formatCount(shortLineCount, 'item')} short`} />
      ) : (
        <Tag color="positive" title="Fits" />
      )}
      {isDeployed && <Tag color="muted" title="Already deployed" />}
    </Stack>
  )
}
